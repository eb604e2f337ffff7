import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { IdentityProvider } from '../../services/device/identity';
import { googleMarkColors, signInButtonColors } from '../../styles/brandColors';
import { useTheme } from '../../styles/theme';
import { opacity, radius, sizes, spacing } from '../../styles/tokens';

const MARK_SIZE = 20;

interface Props {
  provider: IdentityProvider;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function SignInButton({
  provider,
  isLoading,
  isDisabled,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation('auth');
  const { isDark } = useTheme();
  const { fill, border, label } =
    signInButtonColors[provider][isDark ? 'dark' : 'light'];
  const text = t(`welcome.continueWith.${provider}`);
  const mark =
    provider === 'apple' ? (
      <Ionicons name="logo-apple" size={MARK_SIZE} color={label} />
    ) : (
      <GoogleMark />
    );

  return (
    <Touchable
      aria-label={text}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border },
        isDisabled && !isLoading && styles.disabled,
      ]}
    >
      <View aria-hidden>
        {isLoading ? <ActivityIndicator color={label} /> : mark}
      </View>
      <Text
        variant="heading"
        align="center"
        style={[styles.label, { color: label }]}
      >
        {text}
      </Text>
    </Touchable>
  );
}

function GoogleMark(): ReactElement {
  return (
    <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 48 48">
      <Path
        fill={googleMarkColors.red}
        d="M24 9.5c3.54 0 6.71 1.22 9.21 3.6l6.85-6.85C35.9 2.38 30.47 0 24 0 14.62 0 6.51 5.38 2.56 13.22l7.98 6.19C12.43 13.72 17.74 9.5 24 9.5z"
      />
      <Path
        fill={googleMarkColors.blue}
        d="M46.98 24.55c0-1.57-.15-3.09-.38-4.55H24v9.02h12.94c-.58 2.96-2.26 5.48-4.78 7.18l7.73 6c4.51-4.18 7.09-10.36 7.09-17.65z"
      />
      <Path
        fill={googleMarkColors.yellow}
        d="M10.53 28.59c-.48-1.45-.76-2.99-.76-4.59s.27-3.14.76-4.59l-7.98-6.19C.92 16.46 0 20.12 0 24c0 3.88.92 7.54 2.56 10.78l7.97-6.19z"
      />
      <Path
        fill={googleMarkColors.green}
        d="M24 48c6.48 0 11.93-2.13 15.89-5.81l-7.73-6c-2.15 1.45-4.92 2.3-8.16 2.3-6.26 0-11.57-4.22-13.47-9.91l-7.98 6.19C6.51 42.62 14.62 48 24 48z"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: opacity.disabled },
});
