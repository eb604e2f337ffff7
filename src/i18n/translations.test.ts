import { ar } from './ar';
import { en } from './en';

const PLURAL_FORMS = {
  ar: ['few', 'many', 'one', 'other', 'two', 'zero'],
  en: ['one', 'other'],
};
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const SEX_SUFFIX = /_(female|male)$/;

type Entry = [key: string, text: string];

function listEntries(node: object, prefix = ''): Entry[] {
  return Object.entries(node).flatMap(([name, value]): Entry[] =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : listEntries(value, `${prefix}${name}.`),
  );
}

function getBaseKey(key: string): string {
  return key.replace(PLURAL_SUFFIX, '').replace(SEX_SUFFIX, '');
}

function listBaseKeys(entries: Entry[]): string[] {
  return [...new Set(entries.map(([key]) => getBaseKey(key)))].sort();
}

/** Lists "key: variable" for each interpolated variable but `count`, which a plural form may spell out. */
function listVariables(entries: Entry[]): string[] {
  const variables = entries.flatMap(([key, text]) =>
    [...text.matchAll(/\{\{(\w+)/g)]
      .filter(([, name]) => name !== 'count')
      .map(([, name]) => `${getBaseKey(key)}: ${name}`),
  );
  return [...new Set(variables)].sort();
}

const entries = { ar: listEntries(ar), en: listEntries(en) };

test('both languages have the same keys', () => {
  expect(listBaseKeys(entries.ar)).toEqual(listBaseKeys(entries.en));
});

test('both languages interpolate the same variables', () => {
  expect(listVariables(entries.ar)).toEqual(listVariables(entries.en));
});

test('Arabic has no middle dot, which reads as its zero', () => {
  expect(entries.ar.filter(([, text]) => text.includes('·'))).toEqual([]);
});

describe.each(['ar', 'en'] as const)('%s', locale => {
  const keys = entries[locale].map(([key]) => key);

  test('has every plural form of each key that is counted in either language', () => {
    const countedKeys = [...entries.ar, ...entries.en]
      .map(([key]) => key)
      .filter(key => PLURAL_SUFFIX.test(key))
      .map(key =>
        keys.includes(key) ? key.replace(PLURAL_SUFFIX, '') : getBaseKey(key),
      );
    const expectedKeys = [...new Set(countedKeys)].flatMap(key =>
      PLURAL_FORMS[locale].map(form => `${key}_${form}`),
    );

    expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
  });

  test('has no empty text', () => {
    expect(entries[locale].filter(([, text]) => text.trim() === '')).toEqual(
      [],
    );
  });

  test('localizes the digits of every count', () => {
    expect(
      entries[locale].filter(([, text]) => text.includes('{{count}}')),
    ).toEqual([]);
  });
});
