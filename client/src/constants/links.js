export const LINK_PREFIX = 'thymeleft://';
