import axios from 'axios'
import { fork } from 'node:child_process'
import { join } from 'node:path'

/** Starts the seeded in-memory server in a child process, outside React Native's globals. */
export async function forkDevServer() {
  const child = fork(join(__dirname, 'dev-server-process.ts'), { execArgv: ['--import', 'tsx'] })
  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve)
    child.once('exit', (code) => reject(new Error(`The dev server exited with code ${code}`)))
  })
  return {
    url,
    createSession: async (name) => (await axios.post(`${url}/dev/login`, { name })).data,
    stop: () => child.kill(),
  }
}
