import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import {
  convertToFormValues,
  credentialsSchema,
  type CredentialsForm,
  type CredentialsOutput,
  type CredentialsValues,
} from './credentialsSchema';

/** A form that starts from `saved`. Later changes of `saved` do not replace what was typed. */
export function useCredentialsForm(
  saved: Schemas['Credentials'],
): CredentialsForm {
  const { formatDigits } = useFormatters();
  return useForm<CredentialsValues, unknown, CredentialsOutput>({
    resolver: valibotResolver(credentialsSchema),
    defaultValues: convertToFormValues(saved, formatDigits),
    // A step is validated without a submit, and its errors must clear as they are fixed.
    mode: 'onChange',
  });
}
