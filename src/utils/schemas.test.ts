import * as v from 'valibot';
import { createIntegerSchema, createRequiredTextSchema } from './schemas';

function getIssue(schema: v.GenericSchema, input: string): string | undefined {
  return v.safeParse(schema, input).issues?.[0].message;
}

test.each([
  [' \u200F ', 'required'],
  ['abcd', 'too_long'],
  ['😀😀😀', undefined],
])('required text %j has the issue %s', (input, expected) => {
  expect(getIssue(createRequiredTextSchema(3), input)).toBe(expected);
});

test.each([
  ['', 'required'],
  ['abc', 'invalid'],
  ['0', 'too_small'],
  ['501', 'too_large'],
  ['٣٥٠', undefined],
])('the integer %j has the issue %s', (input, expected) => {
  expect(getIssue(createIntegerSchema(1, 500), input)).toBe(expected);
});
