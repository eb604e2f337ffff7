import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { convertToLatinDigits } from '../../utils/digits';
import { countCharacters } from '../../utils/text';
import { TextInput, type TextInputProps } from '../TextInput';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useInputStyles } from './inputStyles';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output
> &
  Omit<
    TextInputProps,
    'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'ref'
  > & {
    /** Shows a counter. Longer text is kept, so that a paste loses nothing; the schema refuses it. */
    characterLimit?: number;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  characterLimit,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const styles = useInputStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const text = String(value ?? '');
  const counter = characterLimit
    ? { length: countCharacters(text), limit: characterLimit }
    : undefined;

  // Groups of Arabic digits are laid out right to left, which scrambles a phone number.
  const changeText = (nextText: string): void =>
    onChange(
      inputProps.inputMode === 'tel'
        ? convertToLatinDigits(nextText)
        : nextText,
    );

  return (
    <FieldFrame
      label={label}
      hint={hint}
      isOptional={isOptional}
      error={error}
      counter={counter}
    >
      <TextInput
        aria-label={label}
        {...inputProps}
        ref={ref}
        value={text}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        style={[
          styles.box,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
          style,
        ]}
      />
    </FieldFrame>
  );
}
