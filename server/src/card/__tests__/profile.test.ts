import { createBuild } from '../../../../test/builds/loadouts'
import { createGuild } from '../../../../test/server/social'
import { describeOnEachStore } from '../../../../test/server/suite'

const pushChanges = (hunter, changes) =>
  hunter.call('pushBuilds', { cursor: 0, builds: [], deletions: [], ...changes })

describeOnEachStore('profiles and cards', (backend) => {
  async function visitCard({ hunterId }) {
    const visitor = await backend.createHunter()
    return visitor.call('getHunterCard', { hunterId })
  }

  async function createHunterWithFavorite(name) {
    const hunter = await backend.createHunter()
    const build = createBuild({ name })
    await pushChanges(hunter, { builds: [build] })
    await hunter.call('updateProfile', { favoriteBuildId: build.id })
    return { hunter, build }
  }

  it('shows a visitor the public fields and no others', async () => {
    const owner = await backend.createHunter({
      displayName: 'Kestrel',
      currency: 340,
      discordName: 'kestrel',
    })
    await createGuild([owner])
    expect(await visitCard(owner)).toEqual({
      id: owner.id,
      hunterId: owner.hunterId,
      displayName: 'Kestrel',
      region: 'EU',
      hunterRank: 50,
      platform: 'pc',
      crossplay: true,
      mainWeapon: 'hammer',
      level: 1,
      xp: 0,
      huntsCompleted: 0,
      equipped: owner.equipped,
      guild: { name: 'Dune Runners', tag: 'DUNE' },
      favoriteBuild: null,
    })
  })

  it('finds a card by a lowercase hunter ID', async () => {
    const owner = await backend.createHunter()
    expect((await visitCard({ hunterId: owner.hunterId.toLowerCase() })).id).toBe(owner.id)
  })

  it('shows no card to a guest', async () => {
    const { hunterId } = await backend.createHunter()
    await expect(backend.call('getHunterCard', { hunterId })).rejects.toMatchObject({
      code: 'unauthorized',
    })
  })

  it('follows edits of the favorite build', async () => {
    const { hunter, build } = await createHunterWithFavorite('First name')
    await pushChanges(hunter, { builds: [{ ...build, name: 'Second name', updatedAt: 2 }] })
    expect((await visitCard(hunter)).favoriteBuild.name).toBe('Second name')
  })

  it('drops a favorite build that was deleted', async () => {
    const { hunter, build } = await createHunterWithFavorite('Short-lived')
    await pushChanges(hunter, { deletions: [{ id: build.id, updatedAt: 2 }] })
    expect((await visitCard(hunter)).favoriteBuild).toBeNull()
  })

  it('never shows another hunter’s build as a favorite', async () => {
    const { build } = await createHunterWithFavorite('Not yours')
    const hunter = await backend.createHunter()
    await hunter.call('updateProfile', { favoriteBuildId: build.id })
    expect((await visitCard(hunter)).favoriteBuild).toBeNull()
  })

  it('hides a slur in the name of a favorite build', async () => {
    const { hunter } = await createHunterWithFavorite('retard set')
    expect((await visitCard(hunter)).favoriteBuild.name).toBe('Favorite build')
  })

  it('changes only the profile fields sent, whatever else the request holds', async () => {
    const hunter = await backend.createHunter({ discordName: 'kestrel' })
    const before = await hunter.call('getAccount', {})
    const after = await hunter.call('updateProfile', {
      hunterRank: 75,
      currency: 9999,
      role: 'mod',
      hunterId: 'AAAAAAAA',
    })
    expect(after).toEqual({ ...before, hunterRank: 75, version: before.version + 1 })
  })

  it.each([
    ['displayName', 'ab', 'invalid_request'],
    ['displayName', null, 'invalid_request'],
    ['hunterRank', 1000, 'invalid_request'],
    ['mainWeapon', 'spoon', 'invalid_request'],
    ['region', '', 'invalid_request'],
    ['favoriteBuildId', '', 'invalid_request'],
    ['displayName', 'retard', 'text_not_allowed'],
    ['discordName', 'retard', 'text_not_allowed'],
  ])('refuses %s = %p with %s', async (field, value, code) => {
    const hunter = await backend.createHunter()
    await expect(hunter.call('updateProfile', { [field]: value })).rejects.toMatchObject({
      code,
      details: { field },
    })
  })
})
