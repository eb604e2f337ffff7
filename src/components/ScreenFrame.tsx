import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../styles/theme';
import { spacing } from '../styles/tokens';
import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Sits between the back button and the title, as an avatar does. */
  headerLeading?: ReactNode;
  headerAction?: ReactNode;
}

/** The header of a stack screen, above `children`, which stay clear of the keyboard. */
export function ScreenFrame({
  title,
  subtitle,
  headerLeading,
  headerAction,
  children,
}: ScreenHeaderProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const hasBackButton = navigation.canGoBack();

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
            onPress={navigation.goBack}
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
      {children}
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
}));
