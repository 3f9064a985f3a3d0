/** Groups values by getKey(value). Unlike an object, the resulting Map accepts any key, such as a user's food name. */
export function groupToMap(values, getKey) {
  const groups = new Map();
  for (const value of values) {
    const key = getKey(value);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(value);
  }
  return groups;
}
