import { castBallot, countBallots } from '..'

const createVote = (yes, no) => ({ yes: [...yes], no: [...no], endsAt: 60_000, result: 'pending' })

describe('countBallots', () => {
  it.each([
    ['a', 'a', '', 'passed'],
    ['ab', 'a', '', 'pending'],
    ['ab', '', 'b', 'failed'],
    ['abc', 'ab', '', 'passed'],
    ['abc', 'a', 'b', 'pending'],
    ['abcd', 'ab', 'c', 'pending'],
    ['abcd', '', 'cd', 'failed'],
    ['abcd', 'abc', '', 'passed'],
  ])('with members %j, yes from %j and no from %j, is %s', (members, yes, no, expected) => {
    expect(countBallots(createVote(yes, no), [...members], 0).result).toBe(expected)
  })

  it('drops the ballot of a member who left', () => {
    expect(countBallots(createVote('ad', ''), [...'abc'], 0)).toMatchObject({
      yes: ['a'],
      result: 'pending',
    })
  })

  it('cannot be passed by a departure after its deadline', () => {
    expect(countBallots(createVote('a', ''), ['a'], 60_000).result).toBe('failed')
  })

  it('keeps a closed result when the members change', () => {
    const passedVote = countBallots(createVote('ab', ''), [...'abc'], 0)

    expect(countBallots(passedVote, [...'abcd'], 1)).toBe(passedVote)
  })
})

describe('castBallot', () => {
  it('replaces an earlier ballot', () => {
    expect(castBallot(createVote('ab', ''), 'a', false)).toMatchObject({ yes: ['b'], no: ['a'] })
  })
})
