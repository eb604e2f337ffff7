import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { createThemedStyles } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { useToast } from './Toast';
import { Touchable } from './Touchable';

interface CopyRowProps {
  label: string;
  /** The text to copy. It shows left to right unless `displayValue` replaces it. */
  value: string;
  displayValue?: string;
}

export function CopyRow({
  label,
  value,
  displayValue,
}: CopyRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { clipboard, haptics } = useServices();
  const showToast = useToast();

  const copyValue = (): void => {
    clipboard.copyText(value);
    haptics.triggerFeedback('selection');
    showToast(t('copied'));
  };

  return (
    <Touchable
      aria-label={`${t('actions.copy', { label })}: ${displayValue ?? value}`}
      onPress={copyValue}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="bodySmall" color="textMuted">
          {label}
        </Text>
        <Text
          variant="heading"
          direction={displayValue ? undefined : 'ltr'}
          style={styles.value}
        >
          {displayValue ?? value}
        </Text>
      </View>
      <Icon name="copy-outline" size={18} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  value: { maxWidth: '100%' },
}));
