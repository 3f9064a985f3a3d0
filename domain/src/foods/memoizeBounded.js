const MAX_ENTRY_COUNT = 20000;

/** Memoizes a function of one string. The cache is cleared when it reaches MAX_ENTRY_COUNT entries. */
export function memoizeBounded(computeValue) {
  const cache = new Map();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) {
      return cachedValue;
    }

    if (cache.size >= MAX_ENTRY_COUNT) {
      cache.clear();
    }
    const value = computeValue(key);
    cache.set(key, value);
    return value;
  };
}
