import { get, set } from 'react-hook-form';

/**
 * Returns a react-hook-form resolver that reports the first issue of each field of a zod schema.
 * Metro resolves @hookform/resolvers to its CommonJS build, which would bundle react-hook-form a second time.
 */
export function createFormResolver(schema) {
  return function resolveForm(values) {
    const { data = {}, error } = schema.safeParse(values);
    const errors = {};
    for (const { path, code, message } of error?.issues ?? []) {
      const fieldName = path.join('.');
      if (!get(errors, fieldName)) {
        set(errors, fieldName, { type: code, message });
      }
    }
    return { values: data, errors };
  };
}
