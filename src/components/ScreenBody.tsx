import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../contexts/ApiContext';
import { spacing } from '../styles/tokens';
import { OfflineBanner } from './OfflineBanner';
import { useRefreshControl } from './useRefreshControl';

export interface ScreenBodyProps {
  children?: ReactNode;
  /** When true, the children scroll inside the gutter, with a gap between them. Pass false for a list. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  hasOfflineBanner?: boolean;
  /** Replaces the offline banner's text, to name the action that is unavailable. */
  offlineMessage?: string;
}

/** The area between a screen's header and its footer or tab bar. */
export function ScreenBody({
  children,
  isScrollable = true,
  onRefresh,
  hasOfflineBanner = true,
  offlineMessage,
}: ScreenBodyProps): ReactElement {
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <View style={styles.body}>
      {hasOfflineBanner && !isOnline && (
        <View style={styles.banner}>
          <OfflineBanner message={offlineMessage} />
        </View>
      )}
      {isScrollable ? (
        <ScrollView
          // A page of text has no control that a keyboard could focus to scroll it.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  banner: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
});
