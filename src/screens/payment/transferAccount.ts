import type { IconName } from '../../components/Icon';
import type { Schemas } from '../../services/api/types';
import * as v from 'valibot';
import { normalizeDigits } from '../../utils/digits';
import { createRequiredTextSchema } from '../../utils/schemas';

const MAX_ADDRESS_LENGTH = 100;

export const TRANSFER_METHODS = [
  'instapay',
  'wallet',
  'bank',
] as const satisfies Schemas['TransferMethod'][];

export const transferMethodIcons: Record<Schemas['TransferMethod'], IconName> =
  {
    instapay: 'flash-outline',
    wallet: 'wallet-outline',
    bank: 'business-outline',
  };

export const transferMethodSchema = v.picklist(TRANSFER_METHODS, 'required');

/** An InstaPay address, a wallet's number or a bank account, with Latin digits. */
export const transferAddressSchema = v.pipe(
  createRequiredTextSchema(MAX_ADDRESS_LENGTH),
  v.transform(normalizeDigits),
);
