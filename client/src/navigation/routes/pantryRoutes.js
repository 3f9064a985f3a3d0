export const PANTRY_ROUTES = [];
