/** Caches one result per argument for as long as the argument lives. Records are immutable, so a changed one is a new key. */
export function memoizeByObject<Argument extends object, Result>(
  computeResult: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return (argument) => {
    let result = results.get(argument);
    if (result === undefined)
      results.set(argument, (result = computeResult(argument)));
    return result;
  };
}
