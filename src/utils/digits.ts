import type { Locale } from '../i18n/locale';
import { removeBidiMarks } from './text';

const ARABIC_INDIC_ZERO = 0x0660;
const EASTERN_ARABIC_INDIC_ZERO = 0x06f0;

/** Converts Latin digits for display. Never apply it to a value that is sent to the server. */
export function localizeDigits(text: string, locale: Locale): string {
  if (locale === 'en') {
    return text;
  }
  return text.replace(/[0-9]/g, digit =>
    String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)),
  );
}

/** Formats an integer with the locale's digits and thousands separator. */
export function formatNumber(value: number, locale: Locale): string {
  const separator = locale === 'ar' ? '٬' : ',';
  return localizeDigits(
    String(value).replace(/\B(?=(\d{3})+$)/g, separator),
    locale,
  );
}

/** Converts Arabic and Persian digits to Latin. */
export function convertToLatinDigits(text: string): string {
  return text
    .replace(/[٠-٩]/g, digit => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[۰-۹]/g, digit =>
      String(digit.charCodeAt(0) - EASTERN_ARABIC_INDIC_ZERO),
    );
}

/** Converts typed digits to Latin, and drops bidi marks and outer spaces. */
export function normalizeDigits(input: string): string {
  return convertToLatinDigits(removeBidiMarks(input)).trim();
}

/**
 * Parses a typed non-negative integer, and returns NaN for anything else. A separator counts only
 * between groups of three digits, so "3,5" is refused instead of being read as 35.
 */
export function parseInteger(input: string): number {
  const text = normalizeDigits(input);
  const isInteger = /^(\d+|\d{1,3}([,٬،\s]\d{3})+)$/.test(text);
  return isInteger ? Number(text.replace(/\D/g, '')) : NaN;
}
