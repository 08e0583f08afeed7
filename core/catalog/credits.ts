/** The game version that the bundled data describes. */
export const DATA_VERSION = '1.042'

export const NON_AFFILIATION_NOTICE =
  'Whetstone is made by fans and has no link to Capcom. Monster Hunter Wilds, its names and its game data belong to Capcom.'

interface DataCredit {
  name: string
  license: string
  url: string
  contribution: string
}

export const DATA_CREDITS: readonly DataCredit[] = [
  {
    name: 'LartTyler/mhdb-wilds-data',
    license: 'GPL-3.0',
    url: 'https://github.com/LartTyler/mhdb-wilds-data',
    contribution: 'Equipment, skills, monsters and materials',
  },
  {
    name: 'dzxrly/MHWS-in-json',
    license: 'MIT',
    url: 'https://github.com/dzxrly/MHWS-in-json',
    contribution: 'Quests, rank gates, Artian tables and skill figures',
  },
  {
    name: 'monsterhunterwiki.org contributors',
    license: 'CC BY-SA 4.0',
    url: 'https://monsterhunterwiki.org',
    contribution: '42 quests, by way of solitarysage-design/mhwilds-sns',
  },
  {
    name: 'EXXXI/WildsSim',
    license: 'MIT',
    url: 'https://github.com/EXXXI/WildsSim',
    contribution: 'Slots of transcended armor',
  },
  {
    name: 'chanleyou/mhwilds-calculator',
    license: 'MIT',
    url: 'https://github.com/chanleyou/mhwilds-calculator',
    contribution: 'Damage formula and reference values',
  },
  {
    name: 'Lv100Luca/mh-optimizer',
    license: 'MIT',
    url: 'https://github.com/Lv100Luca/mh-optimizer',
    contribution: 'Gogma Artian limits reported by players',
  },
]
