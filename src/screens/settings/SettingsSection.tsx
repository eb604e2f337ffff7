import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/tokens';

/** A titled card of menu rows, with a divider between them. */
export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <>
      <Text
        role="heading"
        variant="label"
        color="textMuted"
        style={styles.title}
      >
        {title}
      </Text>
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  card: { gap: spacing.sm, paddingVertical: spacing.sm },
});
