const MAX_ENTRY_COUNT = 100_000;

/** Memoizes `compute` in bounded memory. A full cache is emptied. */
export function memoize<Result>(compute: (key: string) => Result): (key: string) => Result {
  const results = new Map<string, Result>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      if (results.size >= MAX_ENTRY_COUNT) results.clear();
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}
