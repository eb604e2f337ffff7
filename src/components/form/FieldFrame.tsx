import type { ReactElement, ReactNode } from 'react';
import type {
  Control,
  FieldError,
  FieldPath,
  FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFieldErrorMessage } from '../../i18n/useErrorMessage';
import { spacing } from '../../styles/tokens';
import { Text } from '../Text';
import { useIosAnnouncement } from '../useIosAnnouncement';

/** The props that every react-hook-form field takes. `Output` is the schema's parsed type. */
export interface FieldProps<Values extends FieldValues, Output = Values> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface FieldFrameProps {
  label?: string;
  hint?: string;
  isOptional?: boolean;
  error?: Pick<FieldError, 'message'>;
  counter?: { length: number; limit: number };
  children: ReactNode;
}

/** A field's label above it, and its hint or error and counter below it. */
export function FieldFrame({
  label,
  hint,
  isOptional,
  error,
  counter,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  const getFieldErrorMessage = useFieldErrorMessage();
  const note = error ? getFieldErrorMessage(error.message) : hint;
  useIosAnnouncement(error && [label, note].filter(Boolean).join(': '));
  return (
    <View style={styles.frame}>
      {label ? (
        <Text variant="label">
          {isOptional ? t('optionalLabel', { label }) : label}
        </Text>
      ) : null}
      {children}
      {note || counter ? (
        <View style={styles.notes}>
          <Text
            role={error && 'alert'}
            aria-live="polite"
            variant="caption"
            color={error ? 'danger' : 'textMuted'}
            style={styles.note}
          >
            {note}
          </Text>
          {counter && (
            <Text
              variant="caption"
              color={counter.length > counter.limit ? 'danger' : 'textMuted'}
            >
              {t('characterCount', counter)}
            </Text>
          )}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  notes: { flexDirection: 'row', gap: spacing.md },
  note: { flex: 1 },
});
