import fc from 'fast-check'

import { errorStatuses, routes } from '..'
import * as accounts from '../accounts'
import * as builds from '../builds'
import * as card from '../card'
import * as chat from '../chat'
import * as common from '../common'
import * as hunt from '../hunt'
import * as moderation from '../moderation'
import * as social from '../social'
import { buildHttpRequest } from '../wire'

const AREAS = { common, accounts, builds, social, hunt, chat, moderation, card }

it.each([
  ['Routes', routes],
  ['Errors', errorStatuses],
])('composes the areas’ %s without one name hiding another', (suffix, registry) => {
  const names = Object.entries(AREAS).flatMap(([area, exports]) =>
    Object.keys(exports[area + suffix] ?? {}),
  )
  expect(names.sort()).toEqual(Object.keys(registry).sort())
})

it('carries any text through a path parameter and the query string', () => {
  const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }))
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (id, query) => {
      const { url } = buildHttpRequest(
        { method: 'GET', path: '/rooms/:id' },
        { id, query, absent: undefined },
      )
      const [, encodedId, search] = /^\/rooms\/([^/?#]*)\?([^#]*)$/.exec(url)
      expect([decodeURIComponent(encodedId), [...new URLSearchParams(search)]]).toEqual([
        id,
        [['query', query]],
      ])
    }),
    { seed: 1 },
  )
})
