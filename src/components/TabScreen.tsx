import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../styles/theme';
import { spacing } from '../styles/tokens';
import { FocusedStatusBar } from './FocusedStatusBar';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Text } from './Text';

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  subtitle?: string;
  /** Icon buttons on the band, in the color `onHeader`. */
  headerAction?: ReactNode;
  /** The first card, which overlaps the band's lower edge and does not scroll. */
  headerCard?: ReactNode;
  /** Pass false where no tab bar covers the bottom inset. */
  hasTabBar?: boolean;
}

const CARD_OVERLAP = 36;

/** A top-level screen under the teal band. */
export function TabScreen({
  title,
  subtitle,
  headerAction,
  headerCard,
  hasTabBar = true,
  ...bodyProps
}: TabScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, !hasTabBar && { paddingBottom: insets.bottom }]}
    >
      <FocusedStatusBar isOnDarkBackground />
      <View
        style={[
          styles.band,
          Boolean(headerCard) && styles.bandUnderCard,
          { paddingTop: insets.top + spacing.md },
        ]}
      >
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="title"
            color="onHeader"
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="bodySmall"
              color="onHeader"
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {headerAction}
      </View>
      {headerCard ? <View style={styles.headerCard}>{headerCard}</View> : null}
      <ScreenBody {...bodyProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingBottom: spacing.lg,
    backgroundColor: colors.headerBackground,
  },
  bandUnderCard: { paddingBottom: spacing.lg + CARD_OVERLAP },
  titles: { flex: 1 },
  headerCard: {
    zIndex: 1,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.lg,
  },
}));
