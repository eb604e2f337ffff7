import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../styles/theme';
import { radius } from '../styles/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label: string;
}

export function ProgressBar({
  progress,
  label,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  fill: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
