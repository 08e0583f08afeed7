const TIERS = ['atoms', 'molecules', 'organisms', 'templates'].map(
  (tier) => `./src/components/${tier}`,
)
const ADAPTERS = ['./src/native/adapters']
const PORT_LAYERS = ['./src/api', './src/storage', './src/native']
const UPPER_LAYERS = ['./src/boot', './src/navigation', './src/app']

/** Each zone forbids `target` to import `from`. */
export const LAYER_ZONES = [
  {
    target: ['./index.ts', './src', './core', './server'],
    from: ['./dev', './test', './e2e', './bench', './scripts'],
  },
  { target: './core', from: ['./src', './server'] },
  { target: './server', from: './src' },
  { target: './src', from: './server' },
  { target: [...UPPER_LAYERS, './src/features', './src/api', './src/storage'], from: ADAPTERS },
  { target: ['./src/navigation', './src/app'], from: './src/boot' },
  { target: './src/app', from: './src/navigation', except: ['./routes.ts'] },
  { target: './src/app', from: ['./src/storage', './src/services.ts'] },
  { target: './src/features', from: [...UPPER_LAYERS, './src/components'] },
  { target: PORT_LAYERS, from: [...UPPER_LAYERS, './src/features', './src/components'] },
  {
    target: ['./src/components', './src/theme'],
    from: [...UPPER_LAYERS, ...PORT_LAYERS, './src/features', './src/services.ts'],
  },
  { target: './src/theme', from: './src/components' },
  ...TIERS.slice(0, -1).map((tier, index) => ({ target: tier, from: TIERS.slice(index + 1) })),
]
