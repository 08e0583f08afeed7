import { randomUUID } from 'node:crypto'

import { routes } from '../../../../core/contract'
import { describeOnPostgres } from '../../../../test/server/suite'
import { MAX_REQUESTS_PER_MINUTE } from '../routes'

describeOnPostgres('HTTP requests', (backend) => {
  const injectRequest = (request) => backend.servers[0].http.inject(request)
  const postJson = (body) =>
    injectRequest({
      method: 'POST',
      url: '/auth/signin',
      headers: { 'content-type': 'application/json' },
      body,
    })
  const withEmail = (json) => `{"attemptId":"${randomUUID()}","email":${json}}`
  const listRouteNames = (predicate) =>
    Object.keys(routes).filter((name) => predicate(routes[name].access))

  it.each([
    ['broken JSON', '{"email":'],
    ['an empty body', ''],
    ['an array', '[]'],
    ['a string', '"text"'],
    ['a NUL character', withEmail('"a\\u0000@example.test"')],
    ['a lone surrogate', withEmail('"\\ud800@example.test"')],
    ['an object that cannot be cast', withEmail('{"toString":1}')],
    ['deep nesting', withEmail('['.repeat(5_000) + ']'.repeat(5_000))],
    ['a prototype key', '{"__proto__":{"role":"mod"}}'],
  ])('refuses %s with a code', async (_description, body) => {
    const reply = await postJson(body)
    expect([reply.statusCode, reply.json().error.code]).toEqual([400, 'invalid_request'])
  })

  it('refuses an oversized body', async () => {
    const reply = await postJson(withEmail(`"${'a'.repeat(20_000)}"`))
    expect([reply.statusCode, reply.json().error.code]).toEqual([413, 'payload_too_large'])
  })

  it.each([
    ['/missing', 'not_found'],
    ['/%zz', 'invalid_request'],
  ])('answers %s with %s', async (url, code) => {
    expect((await injectRequest({ url })).json()).toEqual({ error: { code } })
  })

  it('refuses a guest on every route that is not public', async () => {
    const names = listRouteNames((access) => access !== 'public')
    const codes = await Promise.all(
      names.map((name) => backend.call(name).catch((error) => error.code)),
    )
    expect([...new Set(codes)]).toEqual(['unauthorized'])
  })

  it('refuses a hunter on every moderator route', async () => {
    const hunter = await backend.createHunter()
    const names = listRouteNames((access) => access === 'moderator')
    const codes = await Promise.all(
      names.map((name) => hunter.call(name).catch((error) => error.code)),
    )
    expect([...new Set(codes)]).toEqual(['forbidden'])
  })

  it('serves a banned hunter only what signing out, exporting and deleting need', async () => {
    const servedNames = []
    for (const name of listRouteNames((access) => access !== 'public')) {
      const hunter = await backend.createHunter({ bannedAt: 1 })
      const reply = await hunter.call(name).catch((error) => error)
      if (reply?.code !== 'banned') servedNames.push(name)
    }
    expect(servedNames.sort()).toEqual([
      'deleteAccount',
      'exportAccount',
      'exportMessages',
      'getAccount',
      'pullBuilds',
      'signOut',
    ])
  })

  it('refuses a client that floods a route', async () => {
    for (let index = 0; index < MAX_REQUESTS_PER_MINUTE; index++) await postJson('[]')
    expect((await postJson('[]')).json()).toEqual({
      error: { code: 'rate_limited', retryAfterMs: expect.any(Number) },
    })
  })
})
