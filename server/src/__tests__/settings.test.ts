import { readSettings } from '../settings'

const VALID_SETTINGS = {
  DATABASE_URL: 'postgres://user:secret@database.example.test/whetstone',
  SMTP_URL: 'smtps://user:secret@mail.example.test',
  MAIL_FROM: 'Whetstone <mail@example.test>',
}

describe('readSettings', () => {
  it('listens on loopback by default, also when a setting is blank', () => {
    expect(readSettings({ ...VALID_SETTINGS, PORT: ' ' })).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
    })
  })

  it('accepts a list of proxy addresses and ranges', () => {
    const TRUSTED_PROXIES = '192.0.2.0/24, ::1'
    expect(readSettings({ ...VALID_SETTINGS, TRUSTED_PROXIES })).toMatchObject({ TRUSTED_PROXIES })
  })

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://database.example.test'],
    ['SMTP_URL', 'mail.example.test:25'],
    ['SMTP_URL', 'smtp://'],
    ['MAIL_FROM', 'Whetstone'],
    ['PORT', 'http'],
    ['PORT', '70000'],
    ['DATABASE_POOL_SIZE', '0'],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '192.0.2.0/33'],
  ])('names %s, alone, when it is %p', (name, value) => {
    expect(() => readSettings({ ...VALID_SETTINGS, [name]: value })).toThrow(
      new RegExp(`^${name} must be set to .+$`),
    )
  })

  it('never quotes a value, which may hold a password', () => {
    expect(() => readSettings({ ...VALID_SETTINGS, SMTP_URL: 'user:secret@host' })).toThrow(
      /^(?!.*secret)/,
    )
  })
})
