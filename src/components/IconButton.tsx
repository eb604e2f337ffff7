import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import type { ColorName } from '../styles/colors';
import { createThemedStyles, useTheme } from '../styles/theme';
import { opacity, radius, spacing } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  backgroundColor?: ColorName;
  iconSize?: number;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const MAX_BADGE_COUNT = 99;

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  backgroundColor,
  iconSize = 24,
  badgeCount = 0,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        backgroundColor && { backgroundColor: colors[backgroundColor] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text
            variant="captionBold"
            color="onCall"
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {formatNumber(Math.min(badgeCount, MAX_BADGE_COUNT))}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: opacity.disabled },
  badge: {
    position: 'absolute',
    top: 2,
    end: 2,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.hangUp,
  },
}));
