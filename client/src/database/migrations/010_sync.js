export const CREATE_SYNC_TABLES = ``;
