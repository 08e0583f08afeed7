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
    // Android selects a bundled font's weight by family name, so weights are families.
    fontWeight: {},
    fontFamily: { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' },
    fontSize: {
      micro: ['11px', '14px'],
      caption: ['12px', '16px'],
      body: ['14px', '20px'],
      subtitle: ['16px', '22px'],
      title: ['18px', '24px'],
      heading: ['22px', '28px'],
      display: ['32px', '38px'],
    },
    extend: { borderRadius: { note: '8px', input: '10px', card: '14px', sheet: '20px' } },
  },
}
