type Cache<Key, Value> = {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
};

export function getOrCreate<Key, Value>(
  cache: Cache<Key, Value>,
  key: Key,
  createValue: (key: Key) => NoInfer<Value>,
): Value {
  let value = cache.get(key);
  if (value === undefined) cache.set(key, (value = createValue(key)));
  return value;
}

/** Caches one result per argument for as long as the argument lives. Records are immutable, so a changed one is a new key. */
export function memoizeByObject<Argument extends object, Result>(
  computeResult: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return (argument) => getOrCreate(results, argument, computeResult);
}

/** For a schema, which is slow to build and depends on the time only through its year. */
export function memoizeByYear<Result>(
  computeResult: (time: Date) => Result,
): (time: Date) => Result {
  const results = new Map<number, Result>();
  return (time) =>
    getOrCreate(results, time.getFullYear(), () => computeResult(time));
}
