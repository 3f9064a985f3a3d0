import { useNavigation } from '@react-navigation/native';
import { LOCATIONS } from '@thyme-left/domain/foods';
import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';

export const DEFAULT_PANTRY_FILTERS = { view: 'all', location: 'all', query: '' };

/**
 * Returns [filters, changeFilters]. Each navigation with new route params, such as a notification's tap, replaces what
 * the user had chosen, and switching to another tab clears both. A deep link's unknown values are ignored.
 */
export function usePantryFilters(routeParams) {
  const navigation = useNavigation();
  const [choice, setChoice] = useState(null);
  const filters = choice && choice.routeParams === routeParams ? choice.filters : parseFilters(routeParams);
  const isFiltered = !isEqual(filters, DEFAULT_PANTRY_FILTERS);

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const { routes, index } = navigation.getState();
        if (isFiltered && routes[index].name !== 'Pantry') {
          setChoice({ routeParams, filters: DEFAULT_PANTRY_FILTERS });
        }
      }),
    [navigation, routeParams, isFiltered],
  );

  return [filters, (changes) => setChoice({ routeParams, filters: { ...filters, ...changes } })];
}

function parseFilters({ view, location } = {}) {
  return {
    ...DEFAULT_PANTRY_FILTERS,
    ...(['soon', 'low'].includes(view) && { view }),
    ...(LOCATIONS.includes(location) && { location }),
  };
}
