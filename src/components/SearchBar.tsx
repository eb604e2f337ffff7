import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../styles/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchBarProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  trailing?: ReactNode;
}

export function SearchBar({
  trailing,
  ...inputProps
}: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.bar}>
      <Icon name="search-outline" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        returnKeyType="search"
        autoCorrect={false}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          color="textMuted"
          label={t('actions.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 0,
    paddingEnd: spacing.xs,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingHorizontal: spacing.sm,
  },
});
