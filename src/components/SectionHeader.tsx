import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/tokens';
import { Text } from './Text';

export function SectionHeader({
  title,
  detail,
}: {
  title: string;
  detail?: string;
}): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
