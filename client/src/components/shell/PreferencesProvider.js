import { useMemo } from 'react';
import { FormatContext } from '../../hooks/useFormat';
import { useRuntime } from '../../hooks/useRuntime';
import { useProfile } from '../../hooks/useStoreValue';
import { createFormat } from '../../utils/createFormat';
import { AppearanceProvider } from './AppearanceProvider';

/** Applies the profile's appearance, units and currency. */
export function PreferencesProvider({ children }) {
  const { services, t } = useRuntime();
  const { theme, textScale, currency, measurementSystem } = useProfile();
  const format = useMemo(
    () => createFormat({ t, locale: services.locale, currency, measurementSystem }),
    [t, services, currency, measurementSystem],
  );

  return (
    <AppearanceProvider themeName={theme} appTextScale={textScale}>
      <FormatContext value={format}>{children}</FormatContext>
    </AppearanceProvider>
  );
}
