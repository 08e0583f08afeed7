import { startDevServer } from '../../../dev/server/dev-server'

process.on('disconnect', () => process.exit())
void startDevServer({ host: '127.0.0.1', port: 0 }).then(({ url }) => process.send?.(url))
