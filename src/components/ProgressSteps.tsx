import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import { Text } from './Text';

interface ProgressStepsProps {
  labels: readonly string[];
  /** The steps up to and including this index are filled. */
  currentIndex: number;
}

export function ProgressSteps({
  labels,
  currentIndex,
}: ProgressStepsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('stepProgress', {
        step: currentIndex + 1,
        total: labels.length,
        label: labels[currentIndex] ?? '',
      })}
      style={styles.steps}
    >
      {labels.map((label, index) => (
        <View key={label} style={styles.step}>
          <View
            style={[styles.bar, index <= currentIndex && styles.filledBar]}
          />
          <Text
            variant={index === currentIndex ? 'captionBold' : 'caption'}
            color={index <= currentIndex ? 'primary' : 'textMuted'}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, gap: spacing.xs },
  bar: {
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  filledBar: { backgroundColor: colors.primary },
}));
