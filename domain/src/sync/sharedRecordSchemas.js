import { pick } from 'es-toolkit';
import { PANTRY_RECORD_SCHEMAS } from '../pantry/recordSchemas.js';
import { PLANNER_RECORD_SCHEMAS } from '../planner/recordSchemas.js';
import { PROFILE_RECORD_SCHEMAS } from '../profile/recordSchemas.js';
import { RECIPE_RECORD_SCHEMAS } from '../recipes/recordSchemas.js';
import { SHOPPING_RECORD_SCHEMAS } from '../shopping/recordSchemas.js';
import { SHARED_TABLES } from './sharedTables.js';

export const SHARED_RECORD_SCHEMAS = pick(
  {
    ...PROFILE_RECORD_SCHEMAS,
    ...PANTRY_RECORD_SCHEMAS,
    ...RECIPE_RECORD_SCHEMAS,
    ...PLANNER_RECORD_SCHEMAS,
    ...SHOPPING_RECORD_SCHEMAS,
  },
  SHARED_TABLES,
);
