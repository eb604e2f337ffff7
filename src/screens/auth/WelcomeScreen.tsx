import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorNotice } from '../../components/ErrorNotice';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { IconCircle } from '../../components/IconCircle';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsOnline } from '../../contexts/ApiContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSession, useSessionState } from '../../contexts/SessionContext';
import type { ScreenProps } from '../../routes/types';
import type { IdentityProvider } from '../../services/device/identity';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { SignInButton } from './SignInButton';
import { WelcomeHero } from './WelcomeHero';

const BENEFITS = [
  { key: 'verifiedDoctors', icon: 'shield-checkmark-outline' },
  { key: 'clearFees', icon: 'pricetag-outline' },
  { key: 'privateRecord', icon: 'lock-closed-outline' },
] as const;

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['auth', 'common', 'settings']);
  const insets = useSafeAreaInsets();
  const { identity } = useServices();
  const session = useSession();
  const isOnline = useIsOnline();
  const [pendingProvider, setPendingProvider] =
    useState<IdentityProvider | null>(null);
  const [signInError, setSignInError] = useState<unknown>(null);

  async function signIn(provider: IdentityProvider): Promise<void> {
    setSignInError(null);
    setPendingProvider(provider);
    try {
      await session.signIn(provider);
    } catch (error) {
      setSignInError(error);
    } finally {
      setPendingProvider(null);
    }
  }

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <FocusedStatusBar isOnDarkBackground />
      <WelcomeHero />
      <View
        style={[styles.sheet, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} style={styles.benefit}>
            <IconCircle icon={icon} size={36} />
            <Text style={styles.benefitText}>{t(`welcome.${key}`)}</Text>
          </View>
        ))}
        <View style={styles.actions}>
          {signInError ? (
            <ErrorNotice error={signInError} />
          ) : (
            <SignOutNotice />
          )}
          <OfflineBanner message={t('welcome.offline')} />
          {identity.availableProviders.map(provider => (
            <SignInButton
              key={provider}
              provider={provider}
              isLoading={pendingProvider === provider}
              isDisabled={!isOnline || pendingProvider !== null}
              onPress={() => void signIn(provider)}
            />
          ))}
        </View>
        <View style={styles.footer}>
          <Text variant="caption" color="textMuted">
            {t('common:emergency')}
          </Text>
          <Touchable
            role="link"
            onPress={() => navigation.navigate('Privacy')}
            style={styles.link}
          >
            <Text variant="captionBold" color="primary" align="center">
              {t('settings:privacy.title')}
            </Text>
          </Touchable>
        </View>
      </View>
    </ScrollView>
  );
}

/** Says why the user is back here, unless they signed out themselves. */
function SignOutNotice(): ReactElement | null {
  const { t } = useTranslation('auth');
  const state = useSessionState();

  switch (state.status === 'signed_out' && state.reason) {
    case 'session_expired':
      return <Notice message={t('welcome.sessionExpired')} />;
    case 'account_deleted':
      return <Notice tone="success" message={t('welcome.accountDeleted')} />;
    default:
      return null;
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  sheet: {
    marginTop: -radius.sheet,
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
  actions: { marginTop: spacing.sm, gap: spacing.md },
  footer: {
    marginTop: -spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  link: { justifyContent: 'center' },
}));
