import { getSkill, listSkillTranslations, type Skill, type SkillLevel } from '../../catalog'
import { memoize } from '../../common/memoize'
import {
  MAX_SOCKET_SIZE,
  MAX_SOCKETS_PER_PIECE,
  MAX_TALISMAN_SKILLS,
  type Talisman,
} from '../types'
import { createSockets } from './comparison'

export const COLUMN_COUNT = 12
const ARMOR_SOCKET_COLUMN = 6
const WEAPON_SOCKET_COLUMN = 9
const MIN_DATA_ROW_INTEGER_COUNT = 4
const MAX_QUOTED_LENGTH = 40
const BLANK_CELLS = new Set([
  '',
  '-',
  '–',
  '—',
  'NONE',
  'NULL',
  'NA',
  'N/A',
  '无',
  '無',
  'なし',
  '없음',
])
const INTEGER_PATTERN = /^(?:lv\.?|\+)?\s*(\d+)(?:[.,]0+)?$/i

/** Its message is shown to the hunter. */
export class TalismanRowError extends Error {}

function normalizeName(name: string): string {
  // Upper case, because it also folds "ß" and "SS" together.
  return name.toUpperCase().replace(/[\s'‘’`]/g, '')
}

const getSkillsByName = memoize(
  () =>
    new Map(
      listSkillTranslations().flatMap(({ skillId, names }) =>
        names.map((name) => [normalizeName(name.normalize('NFKC')), getSkill(skillId)] as const),
      ),
    ),
)

function findSkillInAnyLanguage(cell: string): Skill | undefined {
  return getSkillsByName().get(normalizeName(cell))
}

function isBlankCell(cell: string): boolean {
  return BLANK_CELLS.has(cell.toUpperCase())
}

function quoteCell(cell: string): string {
  return `“${cell.slice(0, MAX_QUOTED_LENGTH)}”`
}

/** Returns 0 for a blank cell and NaN for text. */
function parseInteger(cell: string): number {
  return isBlankCell(cell) ? 0 : Number(INTEGER_PATTERN.exec(cell)?.[1])
}

function parseSkill(nameCell: string, levelCell: string): SkillLevel | null {
  const level = parseInteger(levelCell)
  if (isBlankCell(nameCell)) {
    if (level === 0) return null
    throw new TalismanRowError(`Level ${quoteCell(levelCell)} has no skill name before it.`)
  }
  const skill = findSkillInAnyLanguage(nameCell)
  if (!skill) throw new TalismanRowError(`${quoteCell(nameCell)} is not a known skill.`)
  if (skill.kind === 'set' || skill.kind === 'group') {
    throw new TalismanRowError(`${skill.name} comes from armor sets, not talismans.`)
  }
  if (Number.isNaN(level) || level < 1 || level > skill.maxLevel) {
    const range = skill.maxLevel === 1 ? 'level 1' : `a level from 1 to ${skill.maxLevel}`
    throw new TalismanRowError(`${skill.name} needs ${range}, not ${quoteCell(levelCell)}.`)
  }
  return { skillId: skill.id, level }
}

function parseSkills(cells: readonly string[]): SkillLevel[] {
  const skills: SkillLevel[] = []
  for (let index = 0; index < MAX_TALISMAN_SKILLS; index++) {
    const skill = parseSkill(cells[index * 2] ?? '', cells[index * 2 + 1] ?? '')
    if (!skill) continue
    if (skills.some(({ skillId }) => skillId === skill.skillId)) {
      throw new TalismanRowError(`${getSkill(skill.skillId).name} is listed twice.`)
    }
    skills.push(skill)
  }
  if (skills.length === 0) throw new TalismanRowError('A talisman needs at least one skill.')
  return skills
}

function parseSocketSize(cell: string): number {
  const size = parseInteger(cell)
  if (Number.isNaN(size) || size > MAX_SOCKET_SIZE) {
    throw new TalismanRowError(`A slot size is 0 to ${MAX_SOCKET_SIZE}, not ${quoteCell(cell)}.`)
  }
  return size
}

/** Skips leading columns, such as a row number, up to a skill name or any text with a level. */
function findFirstColumnIndex(cells: readonly string[]): number {
  const index = cells.findIndex(
    (cell, cellIndex) =>
      !INTEGER_PATTERN.test(cell) &&
      (INTEGER_PATTERN.test(cells[cellIndex + 1] ?? '') || findSkillInAnyLanguage(cell)),
  )
  return Math.max(index, 0)
}

/** Whether the row is an attempt at a talisman, as opposed to a title or header. */
export function isDataRow(cells: readonly string[]): boolean {
  return (
    cells.some(findSkillInAnyLanguage) ||
    cells.filter((cell) => INTEGER_PATTERN.test(cell)).length >= MIN_DATA_ROW_INTEGER_COUNT
  )
}

/** Parses trimmed, NFKC-normalized cells. Throws a `TalismanRowError` that names the cause. */
export function parseTalismanRow(rowCells: readonly string[]): Talisman {
  const cells = rowCells.slice(findFirstColumnIndex(rowCells))
  if (cells.length < COLUMN_COUNT) {
    throw new TalismanRowError(
      `A talisman has ${COLUMN_COUNT} columns, and this line has ${cells.length}.`,
    )
  }
  const skills = parseSkills(cells)
  const sockets = createSockets({
    armor: cells.slice(ARMOR_SOCKET_COLUMN, WEAPON_SOCKET_COLUMN).map(parseSocketSize),
    weapon: cells.slice(WEAPON_SOCKET_COLUMN, COLUMN_COUNT).map(parseSocketSize),
  })
  if (sockets.length > MAX_SOCKETS_PER_PIECE) {
    throw new TalismanRowError(
      `A talisman has at most ${MAX_SOCKETS_PER_PIECE} slots, not ${sockets.length}.`,
    )
  }
  return { craftedId: null, skills, sockets }
}
