import { setTimeout as sleep } from 'node:timers/promises'

import type { WeaponType } from '../../core/catalog'
import { ApiError } from '../../core/contract/errors'
import type { NodeSocket } from '../client/node-socket'
import type { SeedContext, SeededHunter } from '../seed/seed-context'
import { formatSimulatedName } from './names'
import { acceptInvites, actInParty, answerMessage } from './party-behavior'
import {
  createFollowerRole,
  createHostRole,
  createJoinerRole,
  scoutQueue,
  type Role,
} from './roles'

const STEP_INTERVAL_MS = 400

interface SimulatedHunter {
  hunter: SeededHunter
  socket: NodeSocket
  role: Role
}

/** A coded refusal is normal: a real hunter may act between a read and the write that follows it. */
function reportFailure(error: unknown): void {
  if (!(error instanceof ApiError)) console.error('A simulated hunter failed:', error)
}

async function runStep({ hunter, role }: SimulatedHunter): Promise<void> {
  const { party, ticket } = await hunter.call('getHuntState')
  await (party ? actInParty(hunter, party) : role(hunter, ticket))
}

/** Starts hunters who use only the public API. Resolves with the function that stops them. */
export async function startSimulation(
  { createHunter }: Pick<SeedContext, 'createHunter'>,
  stepIntervalMs = STEP_INTERVAL_MS,
): Promise<() => Promise<void>> {
  const simulatedHunters: SimulatedHunter[] = []

  async function addHunter(
    name: string,
    mainWeapon: WeaponType,
    hunterRank: number,
    role: Role,
  ): Promise<SeededHunter> {
    const hunter = await createHunter({
      displayName: formatSimulatedName(name),
      mainWeapon,
      hunterRank,
    })
    const socket = await hunter.connect()
    socket.on(
      'message',
      (message) => void answerMessage(hunter, socket, message).catch(reportFailure),
    )
    socket.on('social.refresh', () => void acceptInvites(hunter).catch(reportFailure))
    simulatedHunters.push({ hunter, socket, role })
    return hunter
  }

  const scout = await addHunter('Bramble', 'long-sword', 99, scoutQueue)
  await addHunter(
    'Nettle',
    'charge-blade',
    120,
    createHostRole({ note: 'Relaxed runs, all welcome' }),
  )
  await addHunter('Juniper', 'bow', 99, createFollowerRole(scout))
  await addHunter(
    'Clover',
    'sword-shield',
    14,
    createHostRole({ note: 'First clear, could use a healer', weaponWanted: 'hunting-horn' }),
  )
  await addHunter('Thistle', 'insect-glaive', 99, createFollowerRole(scout))
  await addHunter('Moss', 'switch-axe', 150, createJoinerRole(Date.now()))

  let isRunning = true
  async function runSteps(): Promise<void> {
    for (let stepIndex = 0; isRunning; stepIndex++) {
      const current = simulatedHunters[stepIndex % simulatedHunters.length]
      if (current) await runStep(current).catch(reportFailure)
      await sleep(stepIntervalMs)
    }
  }
  const finished = runSteps()

  return async () => {
    isRunning = false
    await finished
    await Promise.all(simulatedHunters.map(({ socket }) => socket.close()))
  }
}
