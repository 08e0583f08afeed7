import type { Build } from '../../../core/builds'
import type { ExportedMessage } from '../../../core/contract/chat'
import { hasErrorCode } from '../../../core/contract/errors'
import { getServices } from '../../services'
import { eraseAccountAfter } from '../account/sign-out'
import { callApi, getServerTime } from '../connection'

const EXPORT_FORMAT_VERSION = 1

async function fetchAllBuilds(): Promise<Build[]> {
  // A build that changes between two pages comes twice.
  const buildsById = new Map<string, Build>()
  for (let cursor = 0; ;) {
    const page = await callApi('pullBuilds', { cursor })
    for (const build of page.builds) buildsById.set(build.id, build)
    if (!page.hasMore) return [...buildsById.values()]
    cursor = page.cursor
  }
}

async function fetchAllMessages(): Promise<ExportedMessage[]> {
  const messages: ExportedMessage[] = []
  for (;;) {
    const page = await callApi('exportMessages', { beforeId: messages.at(-1)?.id })
    messages.push(...page.messages)
    if (!page.hasOlder) return messages
  }
}

export async function exportAccountData(): Promise<void> {
  const contents = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: getServerTime(),
    ...(await callApi('exportAccount', {})),
    builds: await fetchAllBuilds(),
    messages: await fetchAllMessages(),
  }
  await getServices().fileExporter.shareJson({
    fileName: 'whetstone-data.json',
    text: JSON.stringify(contents, null, 2),
  })
}

export async function deleteAccount(options: { eraseMessages: boolean }): Promise<void> {
  // Proves that the session is valid, so `unauthorized` below is the retry of a lost reply.
  await callApi('getAccount', {})
  await eraseAccountAfter(() =>
    callApi('deleteAccount', options).catch((error: unknown) => {
      if (!hasErrorCode(error, 'unauthorized')) throw error
    }),
  )
}
