import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { toRecipe } from './conversions'
import { convertDecorations, convertTalismans } from './converters/accessories'
import { convertArmor } from './converters/armor'
import { convertArmorUpgradeCosts } from './converters/armor-upgrades'
import { convertArtianRules } from './converters/artian'
import { convertDamageModifiers, convertDamageRules } from './converters/damage'
import { convertMaterials } from './converters/materials'
import { convertMonsterDetails } from './converters/monster-details'
import { convertMonsters, convertSmallMonsters } from './converters/monsters'
import { convertQuests } from './converters/quests'
import { convertSkills, convertSkillTranslations } from './converters/skills'
import { convertHornMelodies } from './converters/weapon-traits'
import { convertWeapons } from './converters/weapons'
import { createIdRegistry, type Serials } from './id-registry'
import { createSource, type Source } from './source'

const PROJECT_ROOT = join(__dirname, '../..')
const DEFAULT_SOURCE_DIRECTORY = join(PROJECT_ROOT, '../shared/game-data')
const OUTPUT_DIRECTORY = join(PROJECT_ROOT, 'core/catalog/data')
const REGISTRY_PATH = join(__dirname, 'id-serials.json')

/** Returns each data file's content by name. A kind is converted before the kinds that refer to it. */
function convertCatalog(source: Source): Record<string, object> {
  const skills = convertSkills(source)
  const smallMonsters = convertSmallMonsters(source)
  const quests = convertQuests(source, smallMonsters)
  const monsters = convertMonsters(source, quests)
  const allMonsters = [...monsters, ...smallMonsters]
  const { weapons, recipes: weaponRecipes } = convertWeapons(source, allMonsters)
  const { armor, armorSets, recipes: armorRecipes } = convertArmor(source, skills, allMonsters)
  const { talismans, recipes: talismanRecipes } = convertTalismans(source)
  const recipes = [...weaponRecipes, ...armorRecipes, ...talismanRecipes].filter(
    ({ inputs }) => Object.keys(inputs).length > 0,
  )
  const materials = convertMaterials(source, recipes)
  return {
    armor,
    'armor-sets': armorSets,
    'armor-upgrade-costs': convertArmorUpgradeCosts(source),
    'artian-rules': convertArtianRules(source),
    'damage-modifiers': convertDamageModifiers(source),
    'damage-rules': convertDamageRules(source, skills),
    decorations: convertDecorations(source),
    'horn-melodies': convertHornMelodies(source),
    materials,
    'monster-details': convertMonsterDetails(source),
    monsters,
    quests,
    recipes: recipes.map((recipe) => toRecipe(source, recipe)),
    'skill-translations': convertSkillTranslations(source),
    skills,
    'small-monsters': smallMonsters,
    talismans,
    weapons,
  }
}

/** One record per line keeps the diff of a game update readable. */
function serialize(content: object): string {
  if (!Array.isArray(content)) return `${JSON.stringify(content, null, 2)}\n`
  return `[\n${content.map((record) => JSON.stringify(record)).join(',\n')}\n]\n`
}

const serials = JSON.parse(readFileSync(REGISTRY_PATH, 'utf8')) as Serials
const source = createSource(process.argv[2] ?? DEFAULT_SOURCE_DIRECTORY, createIdRegistry(serials))
const files = convertCatalog(source)
writeFileSync(REGISTRY_PATH, serialize(serials))
for (const [name, content] of Object.entries(files)) {
  writeFileSync(join(OUTPUT_DIRECTORY, `${name}.json`), serialize(content))
}
console.log(`Wrote ${Object.keys(files).length} files to ${OUTPUT_DIRECTORY}`)
