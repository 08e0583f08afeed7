import type { Connection } from './connection'

const NO_CONNECTIONS: ReadonlySet<Connection> = new Set()

function addToGroup<Key, Value>(groups: Map<Key, Set<Value>>, key: Key, value: Value): void {
  groups.set(key, (groups.get(key) ?? new Set<Value>()).add(value))
}

function removeFromGroup<Key, Value>(groups: Map<Key, Set<Value>>, key: Key, value: Value): void {
  const group = groups.get(key)
  if (group?.delete(value) && group.size === 0) groups.delete(key)
}

/** The connections of this process, indexed by hunter and by the channels they have joined. */
export class Hub {
  private readonly connectionsByUserId = new Map<string, Set<Connection>>()
  private readonly connectionsByChannel = new Map<string, Set<Connection>>()
  private readonly channelsByConnection = new Map<Connection, Set<string>>()

  add(connection: Connection): void {
    addToGroup(this.connectionsByUserId, connection.userId, connection)
  }

  remove(connection: Connection): void {
    this.leaveAll(connection)
    removeFromGroup(this.connectionsByUserId, connection.userId, connection)
  }

  join(connection: Connection, channel: string): void {
    if (!connection.isOpen) return
    addToGroup(this.connectionsByChannel, channel, connection)
    addToGroup(this.channelsByConnection, connection, channel)
  }

  leave(connection: Connection, channel: string): void {
    removeFromGroup(this.connectionsByChannel, channel, connection)
    removeFromGroup(this.channelsByConnection, connection, channel)
  }

  leaveAll(connection: Connection): void {
    for (const channel of this.channelsByConnection.get(connection) ?? []) {
      this.leave(connection, channel)
    }
  }

  getHunterConnections(userId: string): ReadonlySet<Connection> {
    return this.connectionsByUserId.get(userId) ?? NO_CONNECTIONS
  }

  getChannelConnections(channel: string): ReadonlySet<Connection> {
    return this.connectionsByChannel.get(channel) ?? NO_CONNECTIONS
  }

  listUserIds(): string[] {
    return [...this.connectionsByUserId.keys()]
  }

  listConnections(): Connection[] {
    return [...this.connectionsByUserId.values()].flatMap((group) => [...group])
  }
}
