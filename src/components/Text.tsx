import type { ReactElement } from 'react';
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useDirection } from '../i18n/locale';
import type { ColorName } from '../styles/colors';
import { useTheme } from '../styles/theme';
import { typography, type TextVariant } from '../styles/tokens';
import { forceTextDirection, getTextDirection } from '../utils/text';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
  /**
   * `content` lays out and aligns a user's text by its own script. `ltr` keeps the character
   * order of a phone number, reference or drug name, and the alignment of the layout.
   */
  direction?: 'content' | 'ltr';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  direction,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const layoutDirection = useDirection();
  const writingDirection =
    direction === 'content'
      ? getTextDirection(
          typeof children === 'string' ? children : '',
          layoutDirection,
        )
      : (direction ?? layoutDirection);
  const opposesLayout =
    direction === 'content' && writingDirection !== layoutDirection;

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        {
          color: colors[color],
          textAlign: align ?? (opposesLayout ? 'end' : 'start'),
          writingDirection,
        },
        style,
      ]}
    >
      {/* Android ignores `writingDirection` and takes the direction of the first letter. */}
      {Platform.OS === 'android' && typeof children === 'string'
        ? forceTextDirection(children, writingDirection)
        : children}
    </NativeText>
  );
}
