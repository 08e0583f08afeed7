import { HOUR_MS } from '../../../../core/common/time'
import { expectRefusal, listIds } from '../../../../test/server/assertions'
import { createParty, createPostInput, DEFAULT_QUEST_ID } from '../../../../test/server/parties'
import { describeOnEachStore } from '../../../../test/server/suite'
import { POST_PAGE_SIZE } from '../board'
import {
  addBlock,
  getParty,
  OTHER_QUEST_ID,
  RANK_100_QUEST_ID,
  TWO_PLAYER_QUEST_ID,
} from './support'

describeOnEachStore('board', (backend) => {
  const listPosts = async (hunter, filter) => (await hunter.call('listPosts', filter)).posts
  const createPost = async (overrides, fields) =>
    (await createParty([await backend.createHunter(fields)], overrides)).post

  async function watchBoard(hunter) {
    const socket = await hunter.connect()
    await socket.request('lfg.watch', { isWatching: true })
    return socket
  }

  it('keeps a full post listed and refuses a fifth hunter', async () => {
    const [fifth, ...members] = await backend.createHunters(5)
    const { post } = await createParty(members)

    await expectRefusal(fifth.call('joinPost', { id: post.id }), 'party_full')
    expect(await listPosts(fifth)).toMatchObject([{ id: post.id, status: 'full' }])
  })

  it('tells watchers when a post opens, fills, reopens and closes', async () => {
    const [watcher, ...members] = await backend.createHunters(3)
    const socket = await watchBoard(watcher)

    const party = await createParty(members, { questId: TWO_PLAYER_QUEST_ID })
    for (const member of members) await member.call('leaveParty', { partyId: party.id })

    await socket.waitFor('lfg.update', (post) => post.status === 'closed')
    expect(socket.listReceived('lfg.update').map((post) => post.status)).toEqual([
      'open',
      'full',
      'open',
      'closed',
    ])
  })

  it('expires a post after 60 minutes and keeps its party', async () => {
    const [leader, visitor] = await backend.createHunters(2)
    const party = await createParty([leader])
    await backend.advanceTime(3_599_999)
    expect(await listPosts(visitor)).toHaveLength(1)

    await backend.advanceTime(1)

    expect(await listPosts(visitor)).toEqual([])
    await expectRefusal(visitor.call('joinPost', { id: party.post.id }), 'post_closed')
    expect(await getParty(leader)).toMatchObject({ id: party.id, post: null })
  })

  it('filters by quest, rank, weapon and region', async () => {
    const viewer = await backend.createHunter()
    const byQuest = await createPost({ questId: OTHER_QUEST_ID, rankMax: 60 })
    const byRank = await createPost({ rankMin: 100 })
    const byWeapon = await createPost({ weaponWanted: 'bow', rankMax: 60 })
    const byRegion = await createPost({ rankMax: 60 }, { region: 'JP' })

    expect(listIds(await listPosts(viewer, { questId: OTHER_QUEST_ID }))).toEqual([byQuest.id])
    expect(listIds(await listPosts(viewer, { rankMin: 61, rankMax: 100 }))).toEqual([byRank.id])
    expect(listIds(await listPosts(viewer, { rankMin: 61, rankMax: 99 }))).toEqual([])
    expect(listIds(await listPosts(viewer, { weaponWanted: 'bow' }))).toEqual([byWeapon.id])
    expect(listIds(await listPosts(viewer, { region: 'JP' }))).toEqual([byRegion.id])
  })

  it('pages through posts of the same millisecond without gaps or repeats', async () => {
    const viewer = await backend.createHunter()
    const posts = await Promise.all(Array.from({ length: POST_PAGE_SIZE + 2 }, () => createPost()))

    const first = await viewer.call('listPosts')
    const { id, createdAt } = first.posts.at(-1)
    const second = await viewer.call('listPosts', { afterId: id, afterCreatedAt: createdAt })

    expect([first.hasMore, second.hasMore]).toEqual([true, false])
    expect(listIds([...first.posts, ...second.posts])).toEqual(listIds(posts).sort().reverse())
  })

  it.each([
    ['rank_too_low', { hunterRank: 20 }],
    ['rank_out_of_range', { hunterRank: 61 }],
    ['crossplay_mismatch', { crossplay: false }],
    ['hunter_profile_required', { hunterRank: null }],
  ])('refuses a join with %s', async (code, fields) => {
    const post = await createPost({ rankMax: 60 })
    const hunter = await backend.createHunter(fields)

    await expectRefusal(hunter.call('joinPost', { id: post.id }), code)
  })

  it('hides a post from a hunter whom its author has blocked', async () => {
    const [author, blocked] = await backend.createHunters(2)
    await addBlock(backend, author, blocked)
    const socket = await watchBoard(blocked)

    const { post } = await createParty([author])
    await socket.request('ping')

    expect(socket.listReceived('lfg.update')).toEqual([])
    expect(await listPosts(blocked)).toEqual([])
    await expectRefusal(blocked.call('joinPost', { id: post.id }), 'party_closed')
  })

  it('creates one post for a repeated request', async () => {
    const hunter = await backend.createHunter()
    const input = createPostInput()

    const [first, second] = await Promise.all([1, 2].map(() => hunter.call('createPost', input)))

    expect(second).toEqual(first)
  })

  it('answers a repeated join with the party', async () => {
    const hunters = await backend.createHunters(4)
    const party = await createParty(hunters)

    expect(await hunters[3].call('joinPost', { id: party.post.id })).toEqual(party)
  })

  it('replaces the post of a leader who posts again', async () => {
    const hunters = await backend.createHunters(2)
    const party = await createParty(hunters)

    await hunters[0].call('createPost', createPostInput({ note: 'Two\nmore ' }))

    expect(await listPosts(hunters[1])).toMatchObject([
      { partyId: party.id, note: 'Two more', members: [{}, {}] },
    ])
  })

  it('refuses a post from a member who does not lead', async () => {
    const hunters = await backend.createHunters(2)
    await createParty(hunters)

    await expectRefusal(hunters[1].call('createPost', createPostInput()), 'already_in_party')
  })

  it('raises the lowest rank to that of the quest', async () => {
    expect((await createPost({ questId: DEFAULT_QUEST_ID, rankMin: 1 })).rankMin).toBe(21)
  })

  it('counts the 140 characters of a note in code points', async () => {
    expect((await createPost({ note: '🐉'.repeat(140) })).note).toHaveLength(280)
    await expectRefusal(createPost({ note: 'a'.repeat(141) }), 'invalid_request')
  })

  it.each([
    ['a reversed rank range', { rankMin: 60, rankMax: 50 }, {}, 'invalid_request'],
    ['a quest above the rank of its author', { questId: RANK_100_QUEST_ID }, {}, 'rank_too_low'],
    ['a note by a muted hunter', { note: 'Hello' }, { mutedUntil: Date.now() + HOUR_MS }, 'muted'],
  ])('refuses a post with %s', async (_title, overrides, fields, code) => {
    await expectRefusal(createPost(overrides, fields), code)
  })
})
