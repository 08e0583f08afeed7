import { sql } from 'kysely'

import { createTestDatabase } from '../../../../test/server/database'
import { connectDatabase } from '../connect'

it('turns off PostgreSQL’s query compiler', async () => {
  const testDatabase = await createTestDatabase()
  const database = connectDatabase(testDatabase.url, 1)
  try {
    expect((await sql`show jit`.execute(database)).rows).toEqual([{ jit: 'off' }])
  } finally {
    await database.destroy()
    await testDatabase.drop()
  }
})
