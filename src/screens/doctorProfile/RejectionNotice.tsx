import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

/** What staff wrote when they rejected or revoked. It renders nothing without a `reason`. */
export function RejectionNotice({
  reason,
}: {
  reason?: string;
}): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('doctorProfile');
  return reason ? (
    <View style={styles.notice}>
      <Text variant="labelBold" color="danger">
        {t('status.reason')}
      </Text>
      <Text variant="bodySmall" color="danger" direction="content">
        {reason}
      </Text>
    </View>
  ) : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.dangerTint,
  },
}));
