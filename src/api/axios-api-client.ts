import { create as createAxios, type AxiosRequestConfig } from 'axios'

import { memoize } from '../../core/common/memoize'
import { routes } from '../../core/contract'
import { ApiError, hasErrorCode, type ErrorBody } from '../../core/contract/errors'
import { buildHttpRequest } from '../../core/contract/wire'
import type { ApiClient } from './api-client'

const REQUEST_TIMEOUT_MS = 10_000
const RETRY_DELAY_MS = 300

/** Retries an unanswered request once. Every route is safe to repeat. */
export function createAxiosApiClient(serverUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): ApiClient {
  // Created by the first request, so that axios does not load during start-up.
  const getHttp = memoize(() =>
    createAxios({ baseURL: serverUrl, timeout: timeoutMs, validateStatus: null }),
  )

  async function sendRequest<Output>(config: AxiosRequestConfig): Promise<Output> {
    // An axios error holds the request's headers and body, so it is not kept as a cause.
    const { status, headers, data } = await getHttp()
      .request<{ error?: ErrorBody } | null>(config)
      .catch(() => {
        throw new ApiError('unavailable')
      })
    if (status === 204) return undefined as Output
    if (status === 200 && String(headers['content-type']).includes('json')) return data as Output
    // Any other reply without a code came from a proxy or a captive portal.
    throw data?.error?.code ? ApiError.fromBody(data.error) : new ApiError('unavailable')
  }

  return {
    async request(name, input, token) {
      const { method, url, body } = buildHttpRequest(routes[name], input)
      const config = {
        method,
        url,
        data: body,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      }
      try {
        return await sendRequest(config)
      } catch (error) {
        if (!hasErrorCode(error, 'unavailable')) throw error
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS))
        return sendRequest(config)
      }
    },
  }
}
