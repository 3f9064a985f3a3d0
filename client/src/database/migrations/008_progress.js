export const CREATE_PROGRESS_TABLES = ``;
