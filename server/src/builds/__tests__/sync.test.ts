import { MAX_SYNCED_BUILDS, SYNC_PAGE_SIZE } from '../../../../core/contract/builds'
import { createBuild } from '../../../../test/builds/loadouts'
import { describeOnEachStore } from '../../../../test/server/suite'

describeOnEachStore('build sync routes', (backend) => {
  const build = createBuild({ name: 'Original', updatedAt: 200 })
  let hunter
  beforeEach(async () => {
    hunter = await backend.createHunter()
  })

  const pushChanges = (fields, cursor = 0) =>
    hunter.call('pushBuilds', { builds: [{ ...build, ...fields }], cursor })
  const pullNames = async (cursor = 0) =>
    (await hunter.call('pullBuilds', { cursor })).builds.map(({ name }) => name)

  it('returns a build exactly as it was sent', async () => {
    await pushChanges()
    expect((await hunter.call('pullBuilds')).builds).toEqual([build])
  })

  it('keeps the latest updatedAt, whatever the order of arrival', async () => {
    await pushChanges()
    await pushChanges({ name: 'Latest', updatedAt: 400 })
    await pushChanges({ name: 'Stale', updatedAt: 300 })
    expect(await pullNames()).toEqual(['Latest'])
  })

  it('accepts an edit of the stored version even with an earlier updatedAt', async () => {
    const { cursor } = await pushChanges()
    await pushChanges({ name: 'Edited', updatedAt: 100 }, cursor)
    expect(await pullNames()).toEqual(['Edited'])
  })

  it('does not let an updatedAt in the future beat later edits', async () => {
    await pushChanges({ updatedAt: Date.UTC(3000, 0) })
    await pushChanges({ name: 'Later', updatedAt: backend.clock.now() + 1 })
    expect(await pullNames()).toEqual(['Later'])
  })

  it('does not let a stale copy undo a deletion', async () => {
    const deletions = [{ id: build.id, updatedAt: 300 }]
    await hunter.call('pushBuilds', { builds: [], deletions })
    await pushChanges()
    expect(await hunter.call('pullBuilds')).toMatchObject({ builds: [], deletions })
  })

  it('records no change for a repeated request', async () => {
    const { cursor } = await pushChanges()
    await pushChanges()
    expect(await pullNames(cursor)).toEqual([])
  })

  it('does not move the cursor past another phone’s change', async () => {
    await pushChanges()
    const { cursor } = await pushChanges(createBuild({ name: 'Second' }))
    expect(await pullNames(cursor)).toEqual(['Original', 'Second'])
  })

  it('returns changes in pages', async () => {
    await hunter.call('pushBuilds', {
      builds: Array.from({ length: SYNC_PAGE_SIZE }, () => createBuild()),
    })
    await pushChanges()
    const { cursor, hasMore } = await hunter.call('pullBuilds')
    expect([hasMore, await pullNames(cursor)]).toEqual([true, ['Original']])
  })

  it('keeps hunters apart when they use the same build id', async () => {
    const stranger = await backend.createHunter()
    await pushChanges()
    await stranger.call('pushBuilds', { builds: [], deletions: [{ id: build.id, updatedAt: 900 }] })
    expect([await pullNames(), (await stranger.call('pullBuilds')).builds]).toEqual([
      ['Original'],
      [],
    ])
  })

  describe('with room for one more build', () => {
    const newBuilds = ['Last', 'Excess'].map((name) => createBuild({ name }))
    let cursor
    beforeEach(async () => {
      ;({ cursor } = await pushChanges())
      await backend.stores.builds.putTotals({
        userId: hunter.id,
        latestRevision: cursor,
        rowCount: MAX_SYNCED_BUILDS - 1,
      })
    })

    it('refuses a whole page that passes the limit, without allowsPartial', async () => {
      await expect(hunter.call('pushBuilds', { builds: newBuilds })).rejects.toMatchObject({
        code: 'build_limit_reached',
      })
      expect(await pullNames()).toEqual(['Original'])
    })

    it('stores all but the excess builds, with allowsPartial', async () => {
      const builds = [...newBuilds, { ...build, name: 'Edited' }]
      const reply = await hunter.call('pushBuilds', { builds, cursor, allowsPartial: true })
      expect(reply.rejectedIds).toEqual([newBuilds[1].id])
      expect(await pullNames()).toEqual(['Last', 'Edited'])
    })

    it('accepts, without storing it, the deletion of an excess build', async () => {
      const deletions = [{ id: newBuilds[1].id, updatedAt: 300 }]
      await hunter.call('pushBuilds', { builds: [newBuilds[0]], deletions })
      expect((await hunter.call('pullBuilds')).deletions).toEqual([])
    })
  })

  it('refuses a malformed build', async () => {
    await expect(pushChanges({ armorIds: [] })).rejects.toMatchObject({
      code: 'invalid_request',
      details: { field: 'builds[0]' },
    })
  })
})
