import type { FastifyServerOptions } from 'fastify'

export interface LogOptions {
  level: 'info' | 'warn' | 'error' | 'silent'
  stream?: { write(line: string): void }
}

export function createLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      // A database error's other fields quote the failing row, which may hold a hunter's text.
      err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
    },
  }
}
