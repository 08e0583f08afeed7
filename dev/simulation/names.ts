const SUFFIX = ' (sim)'

export function formatSimulatedName(name: string): string {
  return name + SUFFIX
}

export function isSimulated({ displayName }: { displayName: string }): boolean {
  return displayName.endsWith(SUFFIX)
}
