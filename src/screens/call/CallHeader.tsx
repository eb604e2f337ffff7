import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useDeviceNow } from '../../contexts/useDeviceNow';
import { useDirection } from '../../i18n/locale';
import { useFormatters } from '../../i18n/useFormatters';
import type { QualityRating } from '../../services/call/types';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { SECOND_MS } from '../../utils/time';
import { SignalBars } from './SignalBars';

const DIGIT_WIDTH = 8;

interface CallHeaderProps {
  name: string;
  connectedAt: number | null;
  quality: QualityRating | null;
}

export function CallHeader({
  name,
  connectedAt,
  quality,
}: CallHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('call');
  const insets = useSafeAreaInsets();
  return (
    <View>
      <Scrim />
      <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="heading"
            color="onCall"
            numberOfLines={1}
          >
            {name}
          </Text>
          {connectedAt !== null && <CallTimer connectedAt={connectedAt} />}
        </View>
        {quality && (
          <View
            accessible
            role="img"
            aria-label={t('quality.label', { rating: t(`quality.${quality}`) })}
            style={styles.quality}
          >
            <SignalBars rating={quality} />
            <Text variant="label" color="onCall">
              {t(`quality.${quality}`)}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

function CallTimer({ connectedAt }: { connectedAt: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('call');
  const { formatDigits } = useFormatters();
  const seconds = Math.max(
    0,
    Math.floor((useDeviceNow() - connectedAt) / SECOND_MS),
  );
  const duration = formatDigits(
    [Math.floor(seconds / 60), seconds % 60]
      .map(part => String(part).padStart(2, '0'))
      .join(':'),
  );
  return (
    <View
      accessible
      role="timer"
      aria-label={t('stage.duration', { duration })}
      style={styles.timer}
    >
      <Icon name="lock-closed" size={12} color="onCall" />
      <TabularDigits text={duration} />
    </View>
  );
}

/** Gives each character the same width. Cairo's Arabic zero is a narrow dot that touches its neighbours. */
function TabularDigits({ text }: { text: string }): ReactElement {
  const minWidth = DIGIT_WIDTH * useWindowDimensions().fontScale;
  // Numbers read from left to right in both languages.
  const flexDirection = useDirection() === 'rtl' ? 'row-reverse' : 'row';
  return (
    <View style={{ flexDirection }}>
      {Array.from(text, (character, index) => (
        <Text
          key={index}
          variant="label"
          color="onCall"
          align="center"
          style={{ minWidth }}
        >
          {character}
        </Text>
      ))}
    </View>
  );
}

/** Keeps the header readable over bright video. */
function Scrim(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="callScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset="0"
              stopColor={colors.callBackground}
              stopOpacity={0.85}
            />
            <Stop
              offset="0.7"
              stopColor={colors.callBackground}
              stopOpacity={0.6}
            />
            <Stop
              offset="1"
              stopColor={colors.callBackground}
              stopOpacity={0}
            />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#callScrim)" />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  titles: { flex: 1, minHeight: 48 },
  timer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  quality: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.callBackground,
  },
}));
