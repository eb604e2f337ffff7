import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../styles/theme';
import { spacing } from '../styles/tokens';
import { Text } from './Text';

export function CountsRow({
  items,
}: {
  items: readonly { label: string; value: string }[];
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {items.map((item, index) => (
        <Fragment key={item.label}>
          {index > 0 && <View style={styles.separator} />}
          <View accessible style={styles.cell}>
            <Text variant="heading" align="center">
              {item.value}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              {item.label}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1 },
  separator: {
    width: 1,
    marginVertical: spacing.xs,
    backgroundColor: colors.divider,
  },
}));
