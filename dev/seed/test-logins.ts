export const TEST_LOGINS = {
  kestrel: { displayName: 'Kestrel', description: 'Streak of 3, checked in yesterday' },
  wren: { displayName: 'Wren', description: 'Has 30 marks' },
  osprey: { displayName: 'Osprey', description: 'Leads a party of three' },
  heron: { displayName: 'Heron', description: 'First to have joined Osprey’s party' },
  warden: { displayName: 'Warden', description: 'Moderator' },
} as const

export type TestLoginName = keyof typeof TEST_LOGINS

export const TEST_LOGIN_NAMES = Object.keys(TEST_LOGINS) as TestLoginName[]
