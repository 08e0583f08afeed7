import { object, type AnyObjectSchema, type InferType } from 'yup'

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
export type RouteAccess = 'public' | 'hunter' | 'moderator'

/** A request and its reply. `types` exists only at compile time. */
export interface Operation<Input = unknown, Output = unknown> {
  schema: AnyObjectSchema
  types?: { input: Input; output: Output }
}

export interface Route<
  Input = unknown,
  Output = unknown,
  Access extends RouteAccess = RouteAccess,
> extends Operation<Input, Output> {
  method: HttpMethod
  path: string
  access?: Access
  /** Serves a banned hunter too. */
  allowsBanned?: boolean
  bodyLimitBytes?: number
}

export type InputOf<Definition extends Operation> = NonNullable<Definition['types']>['input']
export type OutputOf<Definition extends Operation> = NonNullable<Definition['types']>['output']

export const emptySchema = object({})

/** The options of a route that a hunter needs to sign out, or to export or delete their data. */
export const ALLOWS_BANNED = { allowsBanned: true }

/**
 * Defines an HTTP route. Its input is one flat object: fields named in `path` travel there, and the
 * rest in the query string (GET, DELETE) or the JSON body. `access` defaults to 'hunter'.
 */
export function defineRoute<Schema extends AnyObjectSchema, Access extends RouteAccess = 'hunter'>(
  method: HttpMethod,
  path: string,
  schema: Schema,
  options: { access?: Access; allowsBanned?: boolean; bodyLimitBytes?: number } = {},
): { returns: <Output = void>() => Route<InferType<Schema>, Output, Access> } {
  return { returns: () => ({ method, path, schema, ...options }) }
}

/** Defines an event that the app sends over the socket, and the server's acknowledgment. */
export function defineClientEvent<Schema extends AnyObjectSchema>(
  schema: Schema,
): { returns: <Output = void>() => Operation<InferType<Schema>, Output> } {
  return { returns: () => ({ schema }) }
}
