const HERMES_MESSAGE = 'Hermes does not provide this built-in.'

const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'Iterator',
  'localStorage',
  'WebAssembly',
  'window',
  'Worker',
]
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  ...['RelativeTimeFormat', 'PluralRules', 'Segmenter', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
]

export const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
  ],
}

const BARREL_IMPORT_BANS = ['lucide-react-native', '@expo-google-fonts/inter', 'date-fns'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Metro bundles the whole package through this barrel. Import a subpath.',
  }),
)

export const APP_IMPORT_BANS = [
  ...BARREL_IMPORT_BANS,
  { name: 'react-native', importNames: ['Alert'], message: 'Use requestConfirmation or Dialog.' },
  {
    name: 'expo-media-library',
    message: 'Its saveToLibraryAsync throws. Import expo-media-library/legacy.',
  },
]

export const RAW_TEXT_IMPORT_BAN = {
  name: 'react-native',
  importNames: ['Text', 'TextInput'],
  allowTypeImports: true,
  message: 'Use the Text or Input atom, which applies the theme and bounds font scaling.',
}

export const CORE_IMPORT_BANS = {
  paths: BARREL_IMPORT_BANS,
  patterns: [
    {
      regex: '^(node:|react|expo|zustand)',
      message: 'core runs on Hermes and Node without React or I/O.',
    },
  ],
}
