import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { normalizeDigits } from './digits';

/** Returns a typed mobile number in E.164, or null if it is invalid. Egypt is the default region. */
export function normalizePhone(input: string): string | null {
  const phone = parsePhoneNumberFromString(normalizeDigits(input), {
    defaultCountry: 'EG',
    extract: false,
  });
  return phone?.isValid() ? phone.number : null;
}

/** Formats an E.164 number: nationally for Egypt, internationally otherwise. */
export function formatPhone(e164Phone: string): string {
  const phone = parsePhoneNumberFromString(e164Phone);
  if (!phone) {
    return e164Phone;
  }
  return phone.country === 'EG'
    ? phone.formatNational()
    : phone.formatInternational();
}
