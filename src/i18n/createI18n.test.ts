import type * as CreateI18nModule from './createI18n';

const builtInPluralRules = Intl.PluralRules;

afterEach(() => {
  Reflect.set(Intl, 'PluralRules', builtInPluralRules);
});

test('selects Arabic plural forms without a built-in Intl.PluralRules, as on Hermes', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  const { createI18n } =
    jest.requireActual<typeof CreateI18nModule>('./createI18n');

  const { t } = createI18n('ar');

  expect([2, 3, 11].map(count => t('time.years', { count }))).toEqual([
    'سنتان',
    '٣\u00A0سنوات',
    '١١\u00A0سنة',
  ]);
});
