export const CREATE_WORKOUT_TABLES = ``;
