import { omit } from 'es-toolkit';
import { DEFAULT_PROFILE, HOUSEHOLD_PROFILE_FIELDS } from '../../src/profile/index.js';
import { settingSchema } from '../../src/profile/settingSchema.js';

test.each(Object.entries(omit(DEFAULT_PROFILE, HOUSEHOLD_PROFILE_FIELDS)))('accepts the default of %s', (id, value) => {
  expect(settingSchema.parse({ id, value })).toEqual({ id, value });
});
