/** Returns the previous result while every argument is identical to the previous call's. */
export function memoizeLast<Arguments extends unknown[], Result>(
  compute: (...values: Arguments) => Result
): (...values: Arguments) => Result {
  let cache: { values: Arguments; result: Result } | null = null
  return (...values) => {
    if (!cache?.values.every((value, index) => value === values[index])) {
      cache = { values, result: compute(...values) }
    }
    return cache.result
  }
}
