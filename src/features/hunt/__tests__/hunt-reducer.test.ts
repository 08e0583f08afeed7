import fc from 'fast-check'

import { EMPTY_HUNT_MODEL, getHuntPhase, reduceHunt } from '../hunt-reducer'

const searching = { id: 'first', version: 1, state: 'searching', partyId: null, createdAt: 1 }
const matched = { ...searching, version: 2, state: 'matched', partyId: 'party' }

const changeTicket = (ticket) => ({ type: 'ticketChanged', ticket })
const changeParty = (version, id = 'party') => ({ type: 'partyChanged', party: { id, version } })
const leaveParty = (version) => ({ type: 'partyLeft', departure: { partyId: 'party', version } })
const reduceAll = (events) => events.reduce(reduceHunt, EMPTY_HUNT_MODEL)

function expectInAnyOrder(events, expected) {
  fc.assert(
    fc.property(fc.shuffledSubarray(events, { minLength: events.length }), (shuffled) => {
      expect(reduceAll(shuffled)).toMatchObject(expected)
    }),
    { seed: 6 },
  )
}

describe('reduceHunt', () => {
  it('keeps the newest ticket and party in any order of arrival', () => {
    const earlier = { id: 'earlier', version: 2, state: 'canceled', createdAt: 0 }
    const events = [
      ...[earlier, searching, matched].map(changeTicket),
      changeParty(1),
      changeParty(2),
    ]

    expectInAnyOrder(events, { ticket: matched, party: { version: 2 } })
  })

  it('does not let a late update undo a departure', () => {
    expectInAnyOrder([changeParty(1), changeParty(2), leaveParty(3)], { party: null })
  })

  it('does not let a late departure undo a rejoin', () => {
    expectInAnyOrder([changeParty(1), leaveParty(2), changeParty(3)], { party: { version: 3 } })
  })

  it('does not let a late departure remove the next party', () => {
    expectInAnyOrder([leaveParty(2), changeParty(1, 'next')], { party: { id: 'next' } })
  })

  it('drops a party that was left while the app was away', () => {
    const loaded = { type: 'loaded', state: { ticket: null, party: null } }

    expect(reduceAll([changeParty(1), loaded]).party).toBeNull()
  })
})

describe('getHuntPhase', () => {
  const party = { id: 'party' }

  it.each([
    ['idle', null, null, null],
    ['searching', searching, null, null],
    ['matched', matched, party, null],
    ['inParty', matched, party, 'first'],
    ['inParty', matched, { id: 'from the board' }, null],
    ['idle', matched, null, null],
    ['canceled', { ...searching, state: 'canceled' }, null, null],
    ['timedOut', { ...searching, state: 'timedOut' }, null, null],
    ['idle', { ...searching, state: 'timedOut' }, null, 'first'],
  ])(
    'is %s for ticket %j and party %j, having acknowledged %j',
    (expected, ticket, ownParty, acknowledgedId) => {
      expect(getHuntPhase({ ticket, party: ownParty }, acknowledgedId).name).toBe(expected)
    },
  )
})
