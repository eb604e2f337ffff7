import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

interface StepCardProps {
  stepNumber: number;
  title: string;
  children: ReactNode;
}

export function StepCard({
  stepNumber,
  title,
  children,
}: StepCardProps): ReactElement {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.number}>
          <Text variant="labelBold" color="primary" align="center">
            {formatNumber(stepNumber)}
          </Text>
        </View>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  title: { flex: 1 },
}));
