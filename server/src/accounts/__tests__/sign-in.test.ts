import { randomUUID } from 'node:crypto'

import { MINUTE_MS } from '../../../../core/common/time'
import { createApiCaller } from '../../../../dev/client/http-caller'
import { createSignInSteps, EMAIL, PROFILE } from '../../../../test/server/sign-in'
import { describeOnEachStore, describeOnPostgres } from '../../../../test/server/suite'
import { findOrCreateHunter } from '../hunters'

describeOnEachStore('signing up', (backend) => {
  const { requestCode, verifyCode, signUp } = createSignInSteps(backend)

  it('issues a hunter ID and a session', async () => {
    const { token } = await signUp({ displayName: ' ハンター ' })
    expect(await createApiCaller(backend.url, token)('getAccount')).toMatchObject({
      displayName: 'ハンター',
      hunterId: expect.stringMatching(/^[A-HJ-NP-Z2-9]{8}$/),
    })
  })

  it('draws another hunter ID after a collision', async () => {
    const { hunterId } = await backend.createHunter()
    const generateId = jest.fn().mockReturnValueOnce(hunterId).mockReturnValue('ABCD2345')
    const fields = { email: EMAIL, displayName: 'Alma', region: 'EU' }
    expect(await findOrCreateHunter(backend.context, fields, generateId)).toMatchObject({
      hunterId: 'ABCD2345',
    })
  })

  it('ignores fields that a hunter may not set', async () => {
    const { account } = await signUp({ role: 'mod', currency: 999 })
    expect(account).toMatchObject({ role: 'user', currency: 0 })
  })

  it('requires the community rules to be accepted', async () => {
    await expect(signUp({ acceptsRules: false })).rejects.toMatchObject({
      details: { field: 'acceptsRules' },
    })
  })

  it('refuses a slur as a display name', async () => {
    await expect(signUp({ displayName: 'retard' })).rejects.toMatchObject({
      code: 'text_not_allowed',
    })
  })

  it('grants no session before the account exists', async () => {
    const { token } = await verifyCode(await requestCode())
    await expect(createApiCaller(backend.url, token)('getAccount')).rejects.toMatchObject({
      code: 'unauthorized',
    })
  })

  it('refuses a token that no code has verified', async () => {
    await requestCode()
    await expect(
      backend.call('createAccount', { ...PROFILE, token: 'unverified' }),
    ).rejects.toMatchObject({ code: 'code_expired' })
  })

  it('creates one account when two phones and a repeat race', async () => {
    const first = await verifyCode(await requestCode())
    const second = await verifyCode(await requestCode())
    const accounts = await Promise.all(
      [first, first, second].map(({ token }) =>
        backend.call('createAccount', { ...PROFILE, token }),
      ),
    )
    expect(new Set(accounts.map(({ id }) => id)).size).toBe(1)
  })
})

describeOnEachStore('sign-in codes', (backend) => {
  const { requestCode, verifyCode, verifyWrongCode } = createSignInSteps(backend)

  it('accepts an address in any case and a code with spaces', async () => {
    const { id } = await backend.createHunter({ email: EMAIL })
    const attempt = await requestCode('  Alma@Example.TEST ')
    const { token } = await verifyCode({ ...attempt, code: attempt.code.replace(/\d{4}/g, ' $&') })
    expect(await createApiCaller(backend.url, token)('getAccount')).toMatchObject({ id })
  })

  it('replies alike whether or not the address has an account', async () => {
    await backend.createHunter({ email: EMAIL })
    for (const url of ['/auth/signup', '/auth/signin']) {
      for (const email of [EMAIL, 'stranger@example.test']) {
        const reply = await backend.servers[0].http.inject({
          method: 'POST',
          url,
          body: { email, attemptId: randomUUID() },
        })
        expect([reply.statusCode, reply.body]).toEqual([204, ''])
      }
    }
  })

  it('works once', async () => {
    const attempt = await requestCode()
    await verifyCode(attempt)
    await expect(verifyCode(attempt)).rejects.toMatchObject({ code: 'code_expired' })
  })

  it('expires after exactly 10 minutes', async () => {
    const [first, second] = [await requestCode(), await requestCode()]
    await backend.advanceTime(10 * MINUTE_MS - 1)
    await verifyCode(first)
    await backend.advanceTime(1)
    await expect(verifyCode(second)).rejects.toMatchObject({ code: 'code_expired' })
  })

  it('accepts the right code on the fifth try', async () => {
    const attempt = await requestCode()
    await Promise.all(Array.from({ length: 4 }, () => verifyWrongCode(attempt)))
    expect(await verifyCode(attempt)).toHaveProperty('token')
  })

  it('allows five tries however many race', async () => {
    const attempt = await requestCode()
    const codes = await Promise.all(Array.from({ length: 12 }, () => verifyWrongCode(attempt)))
    expect(codes.filter((code) => code === 'code_incorrect')).toHaveLength(4)
    await expect(verifyCode(attempt)).rejects.toMatchObject({ code: 'code_expired' })
  })

  it('survives a stranger using up the tries of their own attempt', async () => {
    const ownAttempt = await requestCode()
    const strangerAttempt = await requestCode()
    await Promise.all(Array.from({ length: 5 }, () => verifyWrongCode(strangerAttempt)))
    expect(await verifyCode(ownAttempt)).toHaveProperty('token')
  })

  it('mails once for a repeated request', async () => {
    const { attemptId } = await requestCode()
    await backend.call('signIn', { email: EMAIL, attemptId })
    expect(backend.mails).toHaveLength(1)
  })

  it('returns the same session for a repeated verification', async () => {
    await backend.createHunter({ email: EMAIL })
    const request = { ...(await requestCode()), requestId: randomUUID() }
    expect(await verifyCode(request)).toEqual(await verifyCode(request))
  })

  it('signs in a banned hunter, who may want to export or delete the account', async () => {
    await backend.createHunter({ email: EMAIL, bannedAt: 1 })
    expect((await verifyCode(await requestCode())).account).toMatchObject({ bannedAt: 1 })
  })
})

describeOnPostgres(
  'code limits behind a trusted proxy',
  (backend) => {
    const { requestCode } = createSignInSteps(backend)

    /** Alternates between the two servers, and returns how many requests were allowed. */
    async function countAllowed(requestCount, describeRequest) {
      const initialMailCount = backend.mails.length
      for (let index = 0; index < requestCount; index++) {
        const { email, clientAddress } = describeRequest(index)
        const call = createApiCaller(backend.servers[index % 2].url, undefined, {
          'x-forwarded-for': clientAddress,
        })
        await requestCode(email, call).catch((error) => expect(error.code).toBe('rate_limited'))
      }
      return backend.mails.length - initialMailCount
    }

    it('limits one client asking for one address', async () => {
      expect(await countAllowed(7, () => ({ clientAddress: '192.0.2.1' }))).toBe(5)
    })

    it('limits one client asking for many addresses', async () => {
      expect(
        await countAllowed(32, (index) => ({
          email: `${index}@example.test`,
          clientAddress: '192.0.2.1',
        })),
      ).toBe(30)
    })

    it('counts an IPv6 network as one client', async () => {
      expect(await countAllowed(7, (index) => ({ clientAddress: `2001:db8::${index + 1}` }))).toBe(
        5,
      )
    })

    it('still gives the owner of a flooded address one code', async () => {
      await countAllowed(20, (index) => ({ clientAddress: `192.0.2.${index % 4}` }))
      expect(await countAllowed(3, () => ({ clientAddress: '198.51.100.1' }))).toBe(1)
    })
  },
  { serverCount: 2, trustedProxies: '127.0.0.1' },
)

describeOnPostgres('sign-in without a proxy', (backend) => {
  const { requestCode, verifyCode } = createSignInSteps(backend)

  it('ignores X-Forwarded-For', async () => {
    const requestAs = (index) =>
      requestCode(
        EMAIL,
        createApiCaller(backend.url, undefined, { 'x-forwarded-for': `192.0.2.${index}` }),
      )
    for (let index = 0; index < 5; index++) await requestAs(index)
    await expect(requestAs(5)).rejects.toMatchObject({ code: 'rate_limited' })
  })

  it('stores no code, token or client address', async () => {
    await backend.createHunter({ email: EMAIL })
    const attempt = await requestCode()
    const { token } = await verifyCode(attempt)
    const tables = ['sign_in_attempts', 'sessions', 'rate_limits']
    const dump = JSON.stringify(
      await Promise.all(tables.map((table) => backend.database.query(`table ${table}`))),
    )
    expect(dump).toContain(EMAIL)
    for (const secret of [attempt.code, attempt.attemptId, token, '127.0.0.1'])
      expect(dump).not.toContain(secret)
  })
})
