const palettes = require('./src/theme/palettes.json')

const convertToKebabCase = (role) => role.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)
const roleColors = Object.keys(palettes.whetstone.light).map((role) => [
  convertToKebabCase(role),
  `var(--${role})`,
])

/** Each adds a reset or default variables to every element, and the app uses none of their classes. */
const DISABLED_PLUGINS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'preflight',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
]

module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  darkMode: 'class',
  corePlugins: Object.fromEntries(DISABLED_PLUGINS.map((name) => [name, false])),
  presets: [require('nativewind/preset')],
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(roleColors) },
    // `Text` sets the font; its variants are in src/components/atoms/Text/variants.ts.
    fontFamily: {},
    fontSize: {},
    fontWeight: {},
    extend: { borderRadius: { note: '8px', input: '10px', card: '14px', sheet: '20px' } },
  },
}
