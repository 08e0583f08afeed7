import { getPostView, listVisiblePosts, mergePost } from '../board/board'

const member = { id: 'leader', hunterRank: 50, platform: 'xbox', crossplay: true }
const viewer = { ...member, id: 'viewer', platform: 'pc' }

function createPost(createdAt, fields) {
  const details = {
    questId: 'quest-99',
    region: 'EU',
    rankMin: 30,
    rankMax: 60,
    weaponWanted: null,
  }
  return {
    id: `post-${createdAt}`,
    createdAt,
    version: 1,
    status: 'open',
    members: [member],
    ...details,
    ...fields,
  }
}

describe('mergePost', () => {
  const pages = [
    { posts: [createPost(8), createPost(6)], hasMore: true },
    { posts: [createPost(4), createPost(2)], hasMore: true },
  ]

  function listTimesAfter(updates, filter = {}) {
    const merged = updates.reduce((current, post) => mergePost(current, post, filter), pages)
    return listVisiblePosts(merged, filter).map(({ createdAt }) => createdAt)
  }

  it('inserts posts in order', () => {
    expect(listTimesAfter([createPost(9), createPost(5)])).toEqual([9, 8, 6, 5, 4, 2])
  })

  it('leaves a post beyond the loaded pages to the next page', () => {
    expect(listTimesAfter([createPost(1)])).toEqual([8, 6, 4, 2])
  })

  it('does not revive a closed post with a late update', () => {
    expect(
      listTimesAfter([
        createPost(6, { version: 3, status: 'closed' }),
        createPost(6, { version: 2 }),
      ]),
    ).toEqual([8, 4, 2])
  })

  it('hides a post whose party rolled a quest outside the filter', () => {
    expect(
      listTimesAfter([createPost(4, { version: 2, questId: 'quest-100' })], {
        questId: 'quest-99',
      }),
    ).toEqual([8, 6, 2])
  })
})

describe('getPostView', () => {
  it('shows stars, ranks, region, age and seats', () => {
    expect(getPostView(createPost(0), viewer, 150_000)).toMatchObject({
      details: '5★ · HR 30–60 · EU · 2\u00a0min',
      seats: '1 / 4',
      refusalReason: null,
    })
  })

  it.each([
    ['The quest needs HR 21. You’re HR 20.', { hunterRank: 20 }, {}],
    ['For HR 30–60. You’re HR 61.', { hunterRank: 61 }, {}],
    ['Needs crossplay on.', { crossplay: false }, {}],
    ['Xbox only, with crossplay off.', {}, { members: [{ ...member, crossplay: false }] }],
  ])('explains: %s', (expected, viewerFields, postFields) => {
    expect(
      getPostView(createPost(0, postFields), { ...viewer, ...viewerFields }, 0).refusalReason,
    ).toBe(expected)
  })
})
