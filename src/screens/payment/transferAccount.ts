import * as v from 'valibot';
import type { IconName } from '../../components/Icon';
import type { Schemas } from '../../services/api/types';
import { normalizeDigits } from '../../utils/digits';
import { formatPhone, normalizePhone } from '../../utils/phone';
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

export function isValidTransferAddress(
  method: Schemas['TransferMethod'],
  address: string,
): boolean {
  return method !== 'wallet' || normalizePhone(address) !== null;
}

/** Wallets are stored in E.164, and wallet apps show and take the national form. */
export function formatTransferAddress(
  method: Schemas['TransferMethod'],
  address: string,
): string {
  return method === 'wallet'
    ? formatPhone(address).replace(/\s/g, '')
    : address;
}
