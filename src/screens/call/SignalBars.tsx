import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QualityRating } from '../../services/call/types';
import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { radius } from '../../styles/tokens';

const BAR_HEIGHTS = [8, 13, 18];
const FILLED_BAR_COUNTS: Record<QualityRating, number> = {
  poor: 1,
  fair: 2,
  good: 3,
};

export const qualityColors: Record<QualityRating, ColorName> = {
  poor: 'danger',
  fair: 'warning',
  good: 'success',
};

/** Decorative: the text beside it names the rating. */
export function SignalBars({
  rating,
}: {
  rating: QualityRating;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => {
        const color =
          index < FILLED_BAR_COUNTS[rating] ? qualityColors[rating] : 'divider';
        return (
          <View
            key={height}
            style={[styles.bar, { height, backgroundColor: colors[color] }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 5, borderRadius: radius.pill },
});
