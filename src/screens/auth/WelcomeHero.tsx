import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useChangeLocale } from '../../contexts/LocaleProvider';
import { useLocale } from '../../i18n/locale';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { useIsShortWindow } from '../../components/useIsShortWindow';

const RING_DIAMETERS = [240, 380, 520];
const COMPACT_LOGO_SIZE = 48;

/** The brand on the teal band, with the language toggle. */
export function WelcomeHero(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['auth', 'common', 'settings']);
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const changeLocale = useChangeLocale();
  const otherLocale = useLocale() === 'ar' ? 'en' : 'ar';
  const otherLanguageName = t(`settings:languageNames.${otherLocale}`);

  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.md }]}>
      <Touchable
        aria-label={otherLanguageName}
        onPress={() => void changeLocale(otherLocale)}
        style={styles.languageToggle}
      >
        <Icon name="language-outline" size={18} color="onHeader" />
        <Text variant="label" color="onHeader">
          {otherLanguageName}
        </Text>
      </Touchable>
      <View style={styles.brand}>
        <View style={styles.logo}>
          {RING_DIAMETERS.map(diameter => (
            <View
              key={diameter}
              style={[styles.ring, { width: diameter, height: diameter }]}
            />
          ))}
          <Logo size={isShortWindow ? COMPACT_LOGO_SIZE : undefined} />
        </View>
        <Text role="heading" variant="display" color="onHeader" align="center">
          {t('common:appName')}
        </Text>
        <Text color="onHeader" align="center">
          {t('welcome.tagline')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    flexGrow: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl + radius.sheet,
    backgroundColor: colors.headerBackground,
  },
  languageToggle: {
    zIndex: 1,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.onHeader,
    borderRadius: radius.pill,
  },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  logo: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
  ring: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    opacity: 0.12,
    pointerEvents: 'none',
  },
}));
