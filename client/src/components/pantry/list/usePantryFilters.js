import { LOCATIONS } from '@thyme-left/domain/foods';
import { useState } from 'react';

export const DEFAULT_PANTRY_FILTERS = { view: 'all', location: 'all', query: '' };

/**
 * Returns [filters, changeFilters]. Each navigation with new route params, such as a notification's tap,
 * replaces what the user had chosen. A deep link's unknown values are ignored.
 */
export function usePantryFilters(routeParams) {
  const [choice, setChoice] = useState(null);
  const filters = choice && choice.routeParams === routeParams ? choice.filters : parseFilters(routeParams);

  return [filters, (changes) => setChoice({ routeParams, filters: { ...filters, ...changes } })];
}

function parseFilters({ view, location } = {}) {
  return {
    ...DEFAULT_PANTRY_FILTERS,
    ...(['soon', 'low'].includes(view) && { view }),
    ...(LOCATIONS.includes(location) && { location }),
  };
}
