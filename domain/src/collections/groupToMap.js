/** Groups values by getKey(value). Unlike an object, the resulting Map accepts any key, such as a user's food name. */
export function groupToMap(values, getKey) {
  return indexByKeys(values, (value) => [getKey(value)]);
}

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
