import { isBuiltin } from 'node:module'
import { join } from 'node:path'
import { build } from 'esbuild'

import { dependencies } from '../../package.json'

// A deployment installs this workspace alone, so a package that only the app declares is missing.
it('declares exactly the packages that the server imports', async () => {
  const { metafile } = await build({
    entryPoints: [join(__dirname, '../main.ts')],
    bundle: true,
    platform: 'node',
    packages: 'external',
    metafile: true,
    write: false,
  })
  const importedPackages = Object.values(metafile.outputs)[0]
    .imports.filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)[0])
  expect(new Set([...importedPackages, 'tsx'])).toEqual(new Set(Object.keys(dependencies)))
})
