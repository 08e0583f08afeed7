import { once } from 'node:events'
import { createServer } from 'node:net'

import { startSmtpListener } from '../../../../test/server/smtp-listener'
import { createSmtpMailer } from '../smtp-mailer'

const SENDER = 'whetstone@example.test'
const MAIL = { to: 'alma@example.test', subject: 'Code', text: '12345678' }

it('sends consecutive mails over one connection', async () => {
  const listener = await startSmtpListener()
  const mailer = createSmtpMailer(listener.url, SENDER)
  await mailer.send(MAIL)
  await mailer.send(MAIL)
  mailer.close()
  await listener.close()
  expect(listener.mails[1].sessionId).toBe(listener.mails[0].sessionId)
})

it('times out on a server that keeps writing but never finishes its reply', async () => {
  const server = createServer((socket) => {
    socket.write('220 ready\r\n')
    const timer = setInterval(() => socket.write('250-working\r\n'), 20)
    socket.on('error', () => {}).on('close', () => clearInterval(timer))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${server.address().port}`, SENDER, 200)
  await expect(mailer.send(MAIL)).rejects.toMatchObject({ name: 'AbortError' })
  mailer.close()
  await once(server.close(), 'close')
})
