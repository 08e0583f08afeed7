import { writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { derivePalettes } from './derive-palette'
import { THEME_SEEDS } from './seeds'

const outputPath = join(__dirname, '../../src/theme/palettes.json')
writeFileSync(outputPath, `${JSON.stringify(derivePalettes(THEME_SEEDS), null, 2)}\n`)
