import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { useDirection } from '../i18n/locale';
import { useTheme } from '../styles/theme';
import { useNavigationRef } from './NavigationRefContext';

export function ThemedNavigationContainer({
  children,
}: PropsWithChildren): ReactElement {
  const navigationRef = useNavigationRef();
  const direction = useDirection();
  const { colors, isDark } = useTheme();

  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
      },
    };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      theme={theme}
    >
      {children}
    </NavigationContainer>
  );
}
