import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { describeOnPostgres } from '../../../../test/server/suite'

describeOnPostgres('the moderator command', (backend) => {
  const runCommand = (...commandArguments) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', join(__dirname, '../command.ts'), ...commandArguments],
      {
        env: { ...process.env, DATABASE_URL: backend.database.url },
      },
    )

  it('grants the role, tells the open app and logs it', async () => {
    const hunter = await backend.createHunter()
    const socket = await hunter.connect()
    await runCommand('grant', hunter.hunterId.toLowerCase())

    expect(await socket.waitFor('account.update')).toMatchObject({ role: 'mod' })
    expect((await hunter.call('listModerationLog', {})).entries).toMatchObject([
      { kind: 'grantRole', actor: null },
    ])
  })

  it('fails with a line that names an unknown hunter', async () => {
    await expect(runCommand('revoke', 'nobody@example.test')).rejects.toMatchObject({
      code: 1,
      stderr: 'No hunter has the hunter ID or email address nobody@example.test\n',
    })
  })
})
