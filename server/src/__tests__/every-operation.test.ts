import { errorStatuses } from '../../../core/contract'
import { connectNodeSocket } from '../../../dev/client/node-socket'
import { createCommunity, createPngBase64 } from '../../../test/server/fuzzing/community'
import {
  CATALOG_VALUES,
  generateMalformedInputs,
  generateValidInputs,
} from '../../../test/server/fuzzing/inputs'
import { OPERATIONS } from '../../../test/server/fuzzing/operations'
import { takeSnapshot } from '../../../test/server/fuzzing/snapshot'
import { describeOnPostgres } from '../../../test/server/suite'

describeOnPostgres('every route and client event', (backend) => {
  let community, knownValues, snapshot

  beforeEach(async () => {
    community = await createCommunity(backend)
    knownValues = { ...CATALOG_VALUES, ...community.ids, pngBase64: [await createPngBase64()] }
    snapshot = await takeSnapshot(backend.database)
  })
  afterEach(() => snapshot.close())

  /** Sends every operation its generated inputs, each against the same stored rows. */
  async function sendAll({ token }, generateInputs) {
    const outcome = { serverErrors: [], changedRows: [], revealedSecrets: [] }
    function recordSecrets(name, data) {
      const secrets = community.secrets.filter((secret) => JSON.stringify(data)?.includes(secret))
      outcome.revealedSecrets.push(...secrets.map((secret) => ({ name, secret })))
    }

    for (const { name, schema, send } of OPERATIONS) {
      const socket = await connectNodeSocket(backend.url, token, (frame) =>
        recordSecrets(name, frame),
      )
      for (const input of generateInputs(schema, knownValues)) {
        const reply = await send(backend, token, input)
        recordSecrets(name, reply)
        if (!reply?.error) {
          const rows = await snapshot.listChangedRows()
          const othersRows = rows.filter((row) => !row.includes(community.outsider.id))
          outcome.changedRows.push(...othersRows.map((row) => ({ name, row })))
          await snapshot.restore()
        } else if (!(errorStatuses[reply.error.code] < 500)) {
          outcome.serverErrors.push({ name, reply, input: JSON.stringify(input).slice(0, 300) })
        }
      }
      await socket.close()
    }
    return outcome
  }

  it('answers wrong types and oversized values without a server error', async () => {
    const { serverErrors } = await sendAll(community.owner, generateMalformedInputs)
    expect(serverErrors).toEqual([])
  })

  it('neither reveals nor changes another hunter’s data when given their ids', async () => {
    expect(await sendAll(community.outsider, generateValidInputs)).toEqual({
      serverErrors: [],
      changedRows: [],
      revealedSecrets: [],
    })
  })

  it('reveals and changes that data when its owner sends the same inputs', async () => {
    const outcome = await sendAll(community.owner, generateValidInputs)
    const revealedSecrets = new Set(outcome.revealedSecrets.map(({ secret }) => secret))
    expect(revealedSecrets).toEqual(new Set(community.secrets))
    expect(outcome.changedRows.map(({ name }) => name)).toEqual(
      expect.arrayContaining([
        'acceptInvite',
        'castVote',
        'kickMember',
        'moderateGuildMessage',
        'setGuildRole',
        'undoModerationAction',
      ]),
    )
    expect(outcome.serverErrors).toEqual([])
  })

  it('answers the repeat of a successful request without a refusal or another row', async () => {
    const { token } = community.owner
    const refusalsByName = {}
    for (const { name, schema, send } of OPERATIONS) {
      for (const input of generateValidInputs(schema, knownValues)) {
        if ((await send(backend, token, input))?.error) continue
        const expectedCounts = await snapshot.countRows()
        refusalsByName[name] = (await send(backend, token, input))?.error?.code
        expect([name, await snapshot.countRows()]).toEqual([name, expectedCounts])
        await snapshot.restore()
        break
      }
    }
    expect(refusalsByName).toEqual({ signOut: 'unauthorized', deleteAccount: 'unauthorized' })
  })
})
