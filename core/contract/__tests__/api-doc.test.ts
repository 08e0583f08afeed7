import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { object } from 'yup'

import { clientEvents, errorStatuses, routes } from '..'
import { commonErrors } from '../common'

const CONTRACT_DIRECTORY = join(__dirname, '..')
const blocks = readFileSync(join(__dirname, '../../../docs/api.md'), 'utf8').split(/\r?\n\r?\n/)

/** The cells of each row, without backticks, in the tables whose first column is `heading`. */
function readRows(heading) {
  return blocks
    .filter((block) => new RegExp(`^\\| ${heading} +\\|`).test(block))
    .flatMap((table) => table.trim().split('\n').slice(2))
    .map((row) =>
      row
        .replaceAll('`', '')
        .split('|')
        .slice(1, -1)
        .map((cell) => cell.trim()),
    )
}

function describeInput({ schema, path = '' }) {
  return Object.entries(schema.fields)
    .filter(([name]) => !path.split('/').includes(`:${name}`))
    .map(([name, field]) => (object({ field }).isValidSync({}) ? `${name}?` : name))
    .join(', ')
}

/** Server events exist only as types, so their names are read from the source. */
function readServerEventNames() {
  return readdirSync(CONTRACT_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => readFileSync(join(CONTRACT_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => source.match(/interface \w+ServerEvents \{.*?^\}/gms) ?? [])
    .flatMap((declaration) => declaration.match(/(?<=^ {2}'?)[\w.]+(?='?:)/gm))
}

describe('docs/api.md', () => {
  it('lists every route with its access, path and input', () => {
    const expectedRows = Object.entries(routes).map(([name, route]) => {
      const access = route.allowsBanned ? 'also banned' : route.access
      return [
        access ? `${name} (${access})` : name,
        `${route.method} ${route.path}`,
        describeInput(route),
      ]
    })
    expect(readRows('Name').sort()).toEqual(expectedRows.sort())
  })

  it('lists every client event with its input', () => {
    const expectedRows = Object.entries(clientEvents).map(([name, event]) => [
      name,
      describeInput(event),
    ])
    expect(readRows('Client event').sort()).toEqual(expectedRows.sort())
  })

  it('lists every server event', () => {
    const names = readRows('Server events').flatMap(([cell]) => cell.split(', '))
    expect(names.sort()).toEqual(readServerEventNames().sort())
  })

  it('gives each common refusal its status', () => {
    const statuses = readRows('Code').map(([code, status]) => [code, Number(status)])
    expect(Object.fromEntries(statuses)).toEqual(commonErrors)
  })

  it('lists every other refusal', () => {
    const codes = blocks
      .filter((block) => block.startsWith('Refusals:'))
      .flatMap((block) => block.match(/(?<=`)\w+(?=`)/g))
    expect([...codes, ...Object.keys(commonErrors)].sort()).toEqual(
      Object.keys(errorStatuses).sort(),
    )
  })
})
