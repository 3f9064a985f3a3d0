import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useMemo } from 'react';
import { OverlayHost } from '../components/shell/OverlayHost';
import { ToastHost } from '../components/shell/ToastHost';
import { useServices } from '../hooks/useRuntime';
import { useTheme } from '../hooks/useTheme';
import { AppNavigator } from './AppNavigator';
import { createLinking } from './createLinking';

/** Calls onReady with the navigation container once the first screen has rendered. */
export function NavigationRoot({ onReady }) {
  const services = useServices();
  const theme = useTheme();
  const navigationRef = useNavigationContainerRef();
  const linking = useMemo(() => createLinking(services), [services]);
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      onReady={() => onReady(navigationRef)}
    >
      <OverlayHost>
        <AppNavigator />
      </OverlayHost>
      <ToastHost />
    </NavigationContainer>
  );
}

function toNavigationTheme({ isDark, colors }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.backgroundGradient[0],
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
