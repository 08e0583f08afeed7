import { isIP } from 'node:net'
import { number, object, string, ValidationError, type InferType } from 'yup'

const ADDRESS_WITH_OPTIONAL_NAME = /^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/

function hasProtocol(value: string, ...protocols: string[]): boolean {
  return URL.canParse(value) && protocols.includes(new URL(value).protocol)
}

function isAddressOrRange(value: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(value) ?? []
  const maxPrefixLength = { 4: 32, 6: 128 }[isIP(address)] ?? 0
  return Number(prefixLength) >= 1 && Number(prefixLength) <= maxPrefixLength
}

const settingsSchema = object({
  DATABASE_URL: string()
    .required()
    .test((value) => hasProtocol(value, 'postgres:', 'postgresql:')),
  DATABASE_POOL_SIZE: number().integer().min(1),
  SMTP_URL: string()
    .required()
    .test((value) => hasProtocol(value, 'smtp:', 'smtps:') && new URL(value).host !== ''),
  MAIL_FROM: string().required().matches(ADDRESS_WITH_OPTIONAL_NAME),
  HOST: string().default('127.0.0.1'),
  PORT: number().integer().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: string().test(
    (value) => !value || value.split(/\s*,\s*/).every(isAddressOrRange),
  ),
})

type Settings = InferType<typeof settingsSchema>

const EXPECTED_VALUES: Record<keyof Settings, string> = {
  DATABASE_URL: 'a URL such as postgres://user:password@host:5432/whetstone',
  DATABASE_POOL_SIZE: 'a positive integer',
  SMTP_URL: 'a URL such as smtps://user:password@host:465',
  MAIL_FROM: 'an address such as "Whetstone <mail@example.com>"',
  HOST: 'an address to listen on',
  PORT: 'an integer from 0 to 65535',
  TRUSTED_PROXIES: 'a comma-separated list of IP addresses or CIDR ranges',
}

/** Throws one line for each missing or invalid setting. Values are left out: they hold passwords. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const values = Object.keys(EXPECTED_VALUES).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ])
  try {
    return settingsSchema.validateSync(Object.fromEntries(values), { abortEarly: false })
  } catch (error) {
    if (!ValidationError.isError(error)) throw error
    const names = new Set(error.inner.map(({ path }) => path as keyof Settings))
    const lines = [...names].map((name) => `${name} must be set to ${EXPECTED_VALUES[name]}`)
    throw new Error(lines.join('\n'), { cause: error })
  }
}
