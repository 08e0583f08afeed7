import { buildFriendList, buildSearchList } from '../hunter-list'
import { listReceivedInvites } from '../relations'

function createHunter(displayName, fields = {}) {
  return {
    id: displayName,
    hunterId: 'K7QM4XWD',
    displayName,
    hunterRank: null,
    mainWeapon: null,
    isOnline: false,
    ...fields,
  }
}

function createGraph({ friends = [], senders = [], recipients = [], blockedHunters = [] }) {
  const received = senders.map((sender) => ({ id: `from-${sender.id}`, kind: 'friend', sender }))
  const sent = recipients.map((recipient) => ({
    id: `to-${recipient.id}`,
    kind: 'friend',
    recipient,
    targetId: null,
  }))
  return { userId: 'Self', friends, invites: { received, sent }, blockedHunters }
}

const listLabels = (items) => items.map((item) => item.title ?? item.hunter.displayName)
const [ada, bo, cy] = ['ada', 'Bo', 'Cy'].map((name) => createHunter(name))

describe('buildFriendList', () => {
  it('lists requests, then friends, then sent requests', () => {
    const items = buildFriendList(createGraph({ friends: [ada], senders: [bo], recipients: [cy] }))
    expect(listLabels(items)).toEqual([
      'Requests',
      'Bo',
      'Your friends',
      'ada',
      'Sent requests',
      'Cy',
    ])
  })

  it('sorts online friends first, then by name whatever its case or accents', () => {
    const friends = [cy, createHunter('Zed', { isOnline: true }), bo, createHunter('Åsa'), ada]
    expect(listLabels(buildFriendList(createGraph({ friends }))).slice(1)).toEqual([
      'Zed',
      'ada',
      'Åsa',
      'Bo',
      'Cy',
    ])
  })

  it('lists a new friend once while their request is still cached', () => {
    const items = buildFriendList(createGraph({ friends: [ada], senders: [ada] }))
    expect(listLabels(items)).toEqual(['Your friends', 'ada'])
  })
})

describe('buildSearchList', () => {
  it('gives each match its relation to the hunter', () => {
    const [self, stranger, blockedHunter] = ['Self', 'Stranger', 'Troll'].map((name) =>
      createHunter(name),
    )
    const graph = createGraph({
      friends: [ada],
      senders: [bo],
      recipients: [cy],
      blockedHunters: [blockedHunter],
    })
    const items = buildSearchList(graph, [self, stranger, blockedHunter, ada, bo, cy], 'shared')
    expect(items.map(({ relation }) => relation)).toEqual([
      { kind: 'self' },
      { kind: 'stranger' },
      { kind: 'blocked' },
      { kind: 'friend' },
      { kind: 'requestReceived', inviteId: 'from-Bo' },
      { kind: 'requestSent', inviteId: 'to-Cy' },
    ])
  })

  it('shows a Discord match with its hunter ID', () => {
    const [item] = buildSearchList(createGraph({}), [{ ...ada, matchedDiscordName: 'ada' }], 'ada')
    expect(item.detail).toBe('K7QM4XWD · @ada')
  })

  it('adds the friends whose name contains the text, without repeating a match', () => {
    const graph = createGraph({ friends: [ada, bo, createHunter('Nevadá')] })
    expect(listLabels(buildSearchList(graph, [ada], 'ADA'))).toEqual(['ada', 'Nevadá'])
  })
})

describe('listReceivedInvites', () => {
  it('counts two invites to one party once', () => {
    const received = ['first', 'first', 'second'].map((id, index) => ({
      id: index,
      kind: 'party',
      party: { id },
    }))
    expect(listReceivedInvites({ received }, 'party').map(({ id }) => id)).toEqual([0, 2])
  })
})
