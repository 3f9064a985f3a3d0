export const SHOPPING_ROUTES = [];
