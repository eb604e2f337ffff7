import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button. Such a card must not contain other controls. */
  onPress?: () => void;
  accessibilityLabel?: string;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  isHighlighted,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  highlighted: { borderWidth: 1, borderColor: colors.primary },
}));
