import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { spacing } from '../styles/tokens';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
}

/** A card that opens with an icon and a title in the primary color. */
export function TitledCard({ icon, title, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} size={18} />
        <Text
          role="heading"
          variant="label"
          color="primary"
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
