import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from './formatters';
import { useLocale } from './locale';

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const locale = useLocale();
  return useMemo(() => createFormatters(locale, t), [locale, t]);
}
