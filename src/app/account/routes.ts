export type AccountRoutes = {
  Welcome: undefined
  SignIn: { mode: 'signUp' | 'signIn' }
}
