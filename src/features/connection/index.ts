export { callApi, expectSessionEnd } from './call-api'
export { sendClientEvent, startConnection } from './connection'
export { getServerTime, onConnected, useConnectionStore, useIsOffline } from './connection-store'
export { describeError } from './describe-error'
export {
  invalidateApiQueries,
  queryClient,
  reloadApiQueries,
  setApiQueryData,
  showErrorToast,
  useAction,
  useApiMutation,
  useApiQuery,
  type Action,
} from './queries'
export { onServerEvent, useServerEvent } from './server-events'
