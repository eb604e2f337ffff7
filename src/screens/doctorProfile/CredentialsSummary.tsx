import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Divider';
import { InfoRow } from '../../components/InfoRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { useSpecialtyName } from './useSpecialtyName';

interface SummaryProps {
  values: Schemas['CredentialsDraft'];
}

export function NameRows({ values }: SummaryProps): ReactElement {
  const { t } = useTranslation('doctorProfile');
  return (
    <>
      <InfoRow
        label={t('fields.arabicName')}
        value={values.full_name_ar ?? ''}
      />
      <InfoRow
        label={t('fields.englishName')}
        value={values.full_name_en ?? ''}
      />
    </>
  );
}

export function SexRow({ values: { sex } }: SummaryProps): ReactElement {
  const { t } = useTranslation(['doctorProfile', 'common']);
  return (
    <InfoRow
      label={t('fields.sex')}
      value={sex ? t(`common:sex.${sex}`) : ''}
    />
  );
}

export function LicenseRows({ values }: SummaryProps): ReactElement {
  const { t } = useTranslation('doctorProfile');
  const { formatDigits } = useFormatters();
  const specialtyName = useSpecialtyName(values.specialty_id);
  return (
    <>
      <InfoRow label={t('fields.specialty')} value={specialtyName ?? ''} />
      <InfoRow
        label={t('fields.syndicateNumber')}
        value={formatDigits(values.syndicate_no ?? '')}
      />
    </>
  );
}

export function PracticeRows({ values }: SummaryProps): ReactElement {
  const { t } = useTranslation(['doctorProfile', 'common']);
  const { formatList, formatMoney, formatYears } = useFormatters();
  const { years_experience = 0, fee_egp = 0, languages = [] } = values;
  return (
    <>
      <InfoRow
        label={t('fields.experience')}
        value={formatYears(years_experience)}
      />
      <InfoRow label={t('fields.fee')} value={formatMoney(fee_egp)} />
      <InfoRow
        label={t('fields.languages')}
        value={formatList(
          languages.map(language => t(`common:languages.${language}`)),
        )}
      />
      <Divider />
      <Text variant="bodySmall" direction="content">
        {values.bio_ar}
      </Text>
      <Text variant="bodySmall" direction="content">
        {values.bio_en}
      </Text>
    </>
  );
}
