// The test oracle. It tries every set and shares no code with the optimizer.
import { ARMOR_PARTS } from '../../../catalog'

const sum = (values) => values.reduce((total, value) => total + value, 0)
const tagSockets = (type, sizes) => sizes.map((size) => ({ type, size }))
const countAsPieces = (bonusIds) => bonusIds.map((skillId) => ({ skillId, level: 1 }))

function sumLevels(items, skillId) {
  let total = 0
  for (const item of items) {
    for (const skill of item.skills) if (skill.skillId === skillId) total += skill.level
  }
  return total
}

function listTargets(query) {
  return [
    ...query.skills,
    ...query.bonuses.map(({ skillId, pieceCount }) => ({ skillId, level: pieceCount })),
  ]
}

function listAllowedGear(catalog, query) {
  const isRankAllowed = ({ rank }) => rank === 'low' || !query.isLowRankOnly
  return {
    weapons: catalog.weapons
      .filter((weapon) => weapon.type === query.weaponType && isRankAllowed(weapon))
      .filter((weapon) => !query.pinnedWeapon || query.pinnedWeapon.weaponId === weapon.id)
      .map((weapon) => ({
        ...weapon,
        skills: [...weapon.skills, ...countAsPieces(query.pinnedWeapon?.bonusIds ?? [])],
        sockets: tagSockets('weapon', weapon.sockets),
      })),
    armor: catalog.armor
      .filter((piece) => isRankAllowed(piece) && !piece.isFullSetOnly)
      .filter((piece) => !query.excludedArmorIds.includes(piece.id))
      .map((piece) => ({
        ...piece,
        skills: [...piece.skills, ...countAsPieces(piece.bonusIds)],
        sockets: tagSockets(
          'armor',
          query.isTranscended ? piece.transcendedSockets : piece.sockets,
        ),
        defense: query.isTranscended ? piece.defense.transcended : piece.defense.max,
      })),
    talismans: [
      { id: null, skills: [], sockets: [], defense: 0 },
      ...query.talismans.map((talisman) => ({
        ...talisman,
        sockets: [
          ...tagSockets('weapon', talisman.weaponSockets),
          ...tagSockets('armor', talisman.armorSockets),
        ],
        defense: 0,
      })),
    ],
  }
}

/** The best free size over every placement of decorations, or -1. */
function findBestFreeSize(catalog, query, sockets, missing, usedIds, cache) {
  const key = `${sockets.map(({ type, size }) => type[0] + size).sort()}|${missing.map(({ level }) => level)}|${[...usedIds].sort()}`
  if (cache.has(key)) return cache.get(key)
  const unmet = missing.find(({ level }) => level > 0)
  let best =
    !unmet && sockets.length >= query.minFreeSlots ? sum(sockets.map(({ size }) => size)) : -1
  for (const decoration of unmet ? catalog.decorations : []) {
    const usedCount = usedIds.filter((id) => id === decoration.id).length
    if (usedCount === query.decorationLimits[decoration.id]) continue
    if (sumLevels([decoration], unmet.skillId) === 0) continue
    const stillMissing = subtractLevels(missing, [decoration])
    for (const socket of sockets) {
      if (socket.type !== decoration.socketType || socket.size < decoration.size) continue
      const rest = sockets.filter((other) => other !== socket)
      best = Math.max(
        best,
        findBestFreeSize(catalog, query, rest, stillMissing, [...usedIds, decoration.id], cache),
      )
    }
  }
  cache.set(key, best)
  return best
}

function subtractLevels(targets, items) {
  return targets.map(({ skillId, level }) => ({
    skillId,
    level: Math.max(0, level - sumLevels(items, skillId)),
  }))
}

function compareScores(left, right) {
  return right[0] - left[0] || right[1] - left[1] || right[2] - left[2]
}

/** Yields `[free size, defense, weapon attack]` of the best set of each valid armor combination. */
function* generateScores(catalog, query) {
  const { weapons, armor, talismans } = listAllowedGear(catalog, query)
  const combinations = ARMOR_PARTS.reduce(
    (partials, part) =>
      partials.flatMap((partial) =>
        armor.filter((piece) => piece.part === part).map((piece) => [...partial, piece]),
      ),
    [[]],
  ).filter((pieces) => query.pinnedArmorIds.every((id) => pieces.some((piece) => piece.id === id)))
  const targets = listTargets(query)
  const cache = new Map()
  for (const pieces of combinations) {
    const scores = weapons.flatMap((weapon) =>
      talismans.map((talisman) => {
        const equippedGear = [weapon, talisman, ...pieces]
        const sockets = [].concat(...equippedGear.map((item) => item.sockets))
        const freeSize = findBestFreeSize(
          catalog,
          query,
          sockets,
          subtractLevels(targets, equippedGear),
          [],
          cache,
        )
        return [freeSize, sum(equippedGear.map(({ defense }) => defense)), weapon.attack]
      }),
    )
    const [best] = scores.sort(compareScores)
    if (best && best[0] >= 0) yield best
  }
}

export function findBestScores(catalog, query) {
  return [...generateScores(catalog, query)].sort(compareScores).slice(0, 20)
}

export function hasSolution(catalog, query) {
  return !generateScores(catalog, query).next().done
}

/** The names of the rules that `sets` break, re-derived from the catalog. */
export function listViolations(catalog, query, sets) {
  const { weapons, armor, talismans } = listAllowedGear(catalog, query)
  const findById = (records, id) => records.find((record) => record.id === id)
  return sets.flatMap((set) => {
    const equippedGear = [
      findById(weapons, set.weaponId),
      ...ARMOR_PARTS.map((part, index) =>
        armor.find((piece) => piece.id === set.armorIds[index] && piece.part === part),
      ),
      findById(talismans, set.talismanId),
    ]
    if (equippedGear.includes(undefined)) return ['allowedGear']
    const filled = set.sockets.filter(({ decorationId }) => decorationId !== null)
    const empty = set.sockets.filter(({ decorationId }) => decorationId === null)
    const placed = filled.map(({ decorationId }) => findById(catalog.decorations, decorationId))
    const formatSockets = (sockets) => sockets.map(({ type, size }) => type + size).join()
    const rules = {
      distinctArmor:
        sets.filter((other) => other.armorIds.join() === set.armorIds.join()).length === 1,
      pins: query.pinnedArmorIds.every((id) => set.armorIds.includes(id)),
      sockets:
        formatSockets(set.sockets) === formatSockets(equippedGear.flatMap((item) => item.sockets)),
      decorationFit: filled.every(
        ({ type, size }, index) => placed[index].socketType === type && placed[index].size <= size,
      ),
      decorationLimits: placed.every(
        ({ id }) =>
          placed.filter((other) => other.id === id).length <=
          (query.decorationLimits[id] ?? Infinity),
      ),
      targets: subtractLevels(listTargets(query), [...equippedGear, ...placed]).every(
        ({ level }) => level === 0,
      ),
      minFreeSlots: empty.length >= query.minFreeSlots,
      freeSlotSize: set.freeSlotSize === sum(empty.map(({ size }) => size)),
      defense: set.defense === sum(equippedGear.map(({ defense }) => defense)),
    }
    return Object.keys(rules).filter((name) => !rules[name])
  })
}
