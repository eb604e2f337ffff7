import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../styles/theme';
import { spacing } from '../styles/tokens';

/** The frame of a screen that shows outside every navigator. */
export function StandaloneScreen({
  children,
}: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const { isDark } = useTheme();
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
