export const ONLINE_ROUTES = [];
