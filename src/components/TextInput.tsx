import type { ComponentRef, ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import type { TextInputProps as NativeTextInputProps } from 'react-native';
import { useDirection } from '../i18n/locale';
import { useTheme } from '../styles/theme';
import { typography } from '../styles/tokens';
import { getTextDirection } from '../utils/text';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<ComponentRef<typeof NativeTextInput>>;
  /** `ltr` is for phone numbers and addresses. By default the typed text sets its own direction. */
  direction?: 'ltr';
}

/** An unframed input in the theme's font and colors. */
export function TextInput({
  direction,
  style,
  ...props
}: TextInputProps): ReactElement {
  const { colors } = useTheme();
  const layoutDirection = useDirection();
  const writingDirection =
    direction ?? getTextDirection(props.value ?? '', layoutDirection);
  const alignmentDirection = direction ? layoutDirection : writingDirection;
  return (
    <NativeTextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      {...props}
      style={[
        styles.input,
        {
          color: colors.text,
          // eslint-disable-next-line no-restricted-syntax -- In an input, `start` is always left on iOS, and no platform mirrors `left` and `right`.
          textAlign: alignmentDirection === 'rtl' ? 'right' : 'left',
          writingDirection,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A line height would shift single-line text off center on iOS.
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
