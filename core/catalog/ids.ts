export type IdPrefix =
  'weapon' | 'armor' | 'set' | 'decoration' | 'talisman' | 'skill' | 'quest' | 'material'

export function formatId(prefix: IdPrefix, serial: number): string {
  return `${prefix}-${serial}`
}

export function getIdSerial(id: string): number {
  return Number(id.slice(id.lastIndexOf('-') + 1))
}
