import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View, type DimensionValue } from 'react-native';
import { createThemedStyles } from '../styles/theme';
import { radius, sizes, spacing } from '../styles/tokens';
import { Card } from './Card';

const PULSE_DURATION_MS = 1400;

/** Pulses the blocks inside it, and is announced once as loading. */
export function SkeletonGroup({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
        isInteraction: false,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [phase]);

  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.55, 1],
  });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
}

/** One placeholder block. */
export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radius.sm,
}: SkeletonProps): ReactElement {
  return <View style={[useStyles().block, { width, height, borderRadius }]} />;
}

interface SkeletonCardsProps {
  cardCount?: number;
  /** The count of text lines under the avatar row. */
  lineCount?: number;
}

export function SkeletonCards({
  cardCount = 3,
  lineCount = 2,
}: SkeletonCardsProps): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {Array.from({ length: cardCount }, (_card, cardIndex) => (
        <Card key={cardIndex}>
          <View style={styles.avatarRow}>
            <Skeleton
              width={sizes.avatar}
              height={sizes.avatar}
              borderRadius={radius.card}
            />
            <View style={styles.lines}>
              <Skeleton width="65%" height={16} />
              <Skeleton width="40%" />
            </View>
          </View>
          {Array.from({ length: lineCount }, (_line, lineIndex) => (
            <Skeleton
              key={lineIndex}
              width={lineIndex % 2 === 0 ? '100%' : '75%'}
            />
          ))}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.md },
  block: { backgroundColor: colors.divider },
  avatarRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.md },
}));
