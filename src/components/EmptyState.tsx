import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/tokens';
import { Button } from './Button';
import {
  Illustration,
  type IllustrationName,
} from './illustrations/Illustration';
import { Text } from './Text';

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
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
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
