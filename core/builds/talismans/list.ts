import Papa from 'papaparse'

import { findSkill } from '../../catalog'
import type { Talisman } from '../types'
import { listSocketSizes } from './comparison'
import { COLUMN_COUNT, isDataRow, parseTalismanRow, TalismanRowError } from './row'

const MAX_LIST_LINE_COUNT = 10_000
const MAX_LINE_LENGTH = 1000
const DELIMITERS = [',', '\t', ';', '|']
const TRIPLE_INDEXES = [0, 1, 2]
/** A BOM, invisible marks, and the code fences of a list copied from a chat. */
const IGNORED_PATTERN = /[\ufeff\u200b\u200e\u200f]|```/g
const OUTER_QUOTES_PATTERN = /^["'“”„‘’]+|["'“”„‘’]+$/g

export interface ListProblem {
  /** One-based; null when the problem concerns the whole list. */
  line: number | null
  message: string
}

interface ParsedTalismanList {
  /** One entry for each good line, duplicates included. */
  talismans: Talisman[]
  problems: ListProblem[]
}

function rejectList(message: string): ParsedTalismanList {
  return { talismans: [], problems: [{ line: null, message }] }
}

/** Each line is parsed alone, so that a stray quote or another tool's delimiter affects no other. */
function splitCells(line: string): string[] {
  if (line.length > MAX_LINE_LENGTH)
    throw new TalismanRowError('This line is too long to be a talisman.')
  const text = line.normalize('NFKC').replace(IGNORED_PATTERN, '')
  const delimiter =
    DELIMITERS.find((candidate) => text.split(candidate).length >= COLUMN_COUNT) ??
    DELIMITERS.find((candidate) => text.includes(candidate)) ??
    ','
  const [cells = []] = Papa.parse<string[]>(text, { delimiter, newline: '\n' }).data
  return cells.map((cell) => cell.trim().replace(OUTER_QUOTES_PATTERN, '').trim())
}

/** Parses the twelve-column text that talisman tools exchange. A bad line does not stop the rest. */
export function parseTalismanList(text: string): ParsedTalismanList {
  const lines = text.split(/\r\n|\r|\n/, MAX_LIST_LINE_COUNT + 2)
  if (lines[lines.length - 1] === '') lines.pop()
  if (lines.length > MAX_LIST_LINE_COUNT) {
    return rejectList('The list has more than 10,000 lines. Paste it in smaller parts.')
  }

  const talismans: Talisman[] = []
  const problems: ListProblem[] = []
  lines.forEach((line, index) => {
    try {
      const cells = splitCells(line)
      if (cells.every((cell) => cell === '')) return
      const mayBeHeader = talismans.length + problems.length === 0 || cells.length >= COLUMN_COUNT
      if (mayBeHeader && !isDataRow(cells)) return
      talismans.push(parseTalismanRow(cells))
    } catch (error) {
      if (!(error instanceof TalismanRowError)) throw error
      problems.push({ line: index + 1, message: error.message })
    }
  })

  if (talismans.length + problems.length === 0 && text.trim() !== '') {
    return rejectList(
      `No talismans found. Each line needs ${COLUMN_COUNT} columns: three skills with levels, then six slot sizes.`,
    )
  }
  return { talismans, problems }
}

export function formatTalismanList(talismans: readonly Talisman[]): string {
  const rows = talismans.map((talisman) => [
    ...TRIPLE_INDEXES.flatMap((index) => {
      const entry = talisman.skills[index]
      const skill = entry && findSkill(entry.skillId)
      return skill ? [skill.name, entry.level] : ['', 0]
    }),
    ...TRIPLE_INDEXES.map((index) => listSocketSizes(talisman, 'armor')[index] ?? 0),
    ...TRIPLE_INDEXES.map((index) => listSocketSizes(talisman, 'weapon')[index] ?? 0),
  ])
  return Papa.unparse(rows, { newline: '\n' })
}
