import * as v from 'valibot';
import { parseInteger } from './digits';
import { countCharacters, removeBidiMarks } from './text';

// Each message is a FieldErrorCode, so a field shows the same text for the app's and the server's refusal.

/** Trimmed text of at most `maxLength` code points, which may be empty. */
export function createOptionalTextSchema(
  maxLength: number,
): v.GenericSchema<string, string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(text => countCharacters(text) <= maxLength, 'too_long'),
  );
}

/** Trimmed text of 1 to `maxLength` code points. */
export function createRequiredTextSchema(
  maxLength: number,
): v.GenericSchema<string, string> {
  return v.pipe(
    createOptionalTextSchema(maxLength),
    v.check(text => removeBidiMarks(text).trim() !== '', 'required'),
  );
}

/** A typed integer from `minimum` to `maximum`, in Latin or Arabic digits. */
export function createIntegerSchema(
  minimum: number,
  maximum: number,
): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('required'),
    v.transform(parseInteger),
    v.number('invalid'),
    v.minValue(minimum, 'too_small'),
    v.maxValue(maximum, 'too_large'),
  );
}
