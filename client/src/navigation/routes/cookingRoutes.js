export const COOKING_ROUTES = [];
