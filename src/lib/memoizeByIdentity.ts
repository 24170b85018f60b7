/**
 * Caches the latest result for each `source` object, so that components share one computation. The other arguments
 * are compared by identity. A result is released with its source.
 */
export function memoizeByIdentity<Source extends object, Arguments extends unknown[], Result>(
  computeResult: (source: Source, ...otherArguments: Arguments) => Result,
): (source: Source, ...otherArguments: Arguments) => Result {
  const calls = new WeakMap<Source, { otherArguments: Arguments; result: Result }>();
  return (source, ...otherArguments) => {
    const lastCall = calls.get(source);
    if (lastCall?.otherArguments.every((argument, index) => argument === otherArguments[index])) return lastCall.result;
    const result = computeResult(source, ...otherArguments);
    calls.set(source, { otherArguments, result });
    return result;
  };
}
