/** Returns a Map from each key that listKeys(value) returns to its values, in their original order. */
export function indexByKeys(values, listKeys) {
  const valuesByKey = new Map();
  for (const value of values) {
    for (const key of listKeys(value)) {
      if (!valuesByKey.has(key)) {
        valuesByKey.set(key, []);
      }
      valuesByKey.get(key).push(value);
    }
  }
  return valuesByKey;
}
