import { once } from 'node:events'
import { createServer } from 'node:http'

import { createAxiosApiClient } from '../axios-api-client'

const replyWith =
  (status, body, contentType = 'application/json') =>
  (response) =>
    response.writeHead(status, { 'content-type': contentType }).end(JSON.stringify(body))

describe('the axios API client', () => {
  let server, requests

  /** Starts a server that answers its nth request with the nth of `replies`. */
  async function requestAccount(replies, timeoutMs) {
    requests = []
    server = createServer((request, response) => replies[requests.push(request) - 1](response))
    await once(server.listen(0, '127.0.0.1'), 'listening')
    const client = createAxiosApiClient(`http://127.0.0.1:${server.address().port}`, timeoutMs)
    return client.request('getAccount', {}, 'secret')
  }
  afterEach(() => server.close().closeAllConnections())

  it('sends the token in a header and not in the URL', async () => {
    await requestAccount([replyWith(200, {})])
    expect([requests[0].url, requests[0].headers.authorization]).toEqual(['/me', 'Bearer secret'])
  })

  it.each([
    ['a timeout', () => {}],
    ['a dropped connection', (response) => response.destroy()],
    ['a proxy’s error page', replyWith(502, 'Bad gateway', 'text/html')],
  ])('retries after %s', async (_description, fail) => {
    expect(await requestAccount([fail, replyWith(200, { id: 'a' })], 1_000)).toEqual({ id: 'a' })
  })

  it('rejects after one retry when a captive portal answers', async () => {
    const portalPage = replyWith(200, '<html>', 'text/html')
    await expect(requestAccount([portalPage, portalPage])).rejects.toMatchObject({
      code: 'unavailable',
    })
    expect(requests).toHaveLength(2)
  })

  it('passes on a refusal without retrying', async () => {
    const refusal = replyWith(429, { error: { code: 'rate_limited', retryAfterMs: 5 } })
    await expect(requestAccount([refusal])).rejects.toMatchObject({
      code: 'rate_limited',
      details: { retryAfterMs: 5 },
    })
    expect(requests).toHaveLength(1)
  })
})
