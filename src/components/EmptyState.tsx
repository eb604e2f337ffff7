import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/tokens';
import { Button } from './Button';
import {
  Illustration,
  type IllustrationName,
} from './illustrations/Illustration';
import { Text } from './Text';
import { useIsShortWindow } from './useIsShortWindow';

/** Keeps the message and its action above the tab bar on a small phone. */
const SHORT_WINDOW_ILLUSTRATION_WIDTH = 120;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.container}>
      <Illustration
        name={illustration}
        width={isShortWindow ? SHORT_WINDOW_ILLUSTRATION_WIDTH : undefined}
      />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
