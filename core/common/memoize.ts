interface Cache<Key, Value> {
  get(key: Key): Value | undefined
  set(key: Key, value: Value): unknown
}

/** Defers `create` to the first call and caches its result. */
export function memoize<T extends object>(create: () => T): () => T {
  let value: T | undefined
  return () => (value ??= create())
}

export function memoizeByKey<Key, Value>(
  compute: (key: Key) => Value,
  cache: Cache<Key, Value> = new Map(),
): (key: Key) => Value {
  return (key) => {
    let value = cache.get(key)
    if (value === undefined) {
      value = compute(key)
      cache.set(key, value)
    }
    return value
  }
}

/** Like `memoizeByKey`, but an entry is garbage-collected with its key. */
export function memoizeByIdentity<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  return memoizeByKey(compute, new WeakMap<Key, Value>())
}
