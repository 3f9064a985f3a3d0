export const PRIVACY_ROUTES = [];
