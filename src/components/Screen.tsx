import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../styles/theme';
import { spacing } from '../styles/tokens';
import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton } from './IconButton';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Text } from './Text';

interface ScreenProps extends ScreenBodyProps {
  title: string;
  subtitle?: string;
  /** Sits between the back button and the title, as an avatar does. */
  headerLeading?: ReactNode;
  headerAction?: ReactNode;
  /** Replaces going back in the stack. */
  onBack?: () => void;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
}

/** A screen of a stack: header with a back button, body, and pinned footer. */
export function Screen({
  title,
  subtitle,
  headerLeading,
  headerAction,
  onBack,
  footer,
  ...bodyProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const hasBackButton = onBack !== undefined || navigation.canGoBack();

  return (
    // The keyboard covers the bottom inset, so the offset takes that padding back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <FocusedStatusBar isOnDarkBackground={isDark} />
      <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
        {hasBackButton && (
          <IconButton
            icon="chevron-back"
            color="text"
            label={t('actions.back')}
            onPress={onBack ?? navigation.goBack}
          />
        )}
        {headerLeading}
        <View
          style={[
            styles.titles,
            (!hasBackButton || Boolean(headerLeading)) && styles.indentedTitles,
          ]}
        >
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {headerAction}
      </View>
      <ScreenBody {...bodyProps} />
      <View
        style={[
          Boolean(footer) && styles.footerSurface,
          { paddingBottom: insets.bottom },
        ]}
      >
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  titles: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: spacing.xs,
  },
  indentedTitles: { paddingStart: spacing.md },
  footerSurface: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
