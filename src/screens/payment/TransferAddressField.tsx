import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { InputModeOptions } from 'react-native';
import type { FieldProps } from '../../components/form/FieldFrame';
import { TextField } from '../../components/form/TextField';
import type { Schemas } from '../../services/api/types';

const inputModes: Record<Schemas['TransferMethod'], InputModeOptions> = {
  instapay: 'email',
  wallet: 'tel',
  // An IBAN has letters.
  bank: 'text',
};

/** The address of a transfer's account, with the keyboard that `method` needs. */
export function TransferAddressField<Values extends FieldValues, Output>({
  method,
  ...fieldProps
}: FieldProps<Values, Output> & {
  method: Schemas['TransferMethod'];
}): ReactElement {
  return (
    <TextField
      {...fieldProps}
      direction="ltr"
      inputMode={inputModes[method]}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
