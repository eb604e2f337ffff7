import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CountsRow } from '../../components/CountsRow';
import { Divider } from '../../components/Divider';
import { DoctorSummary } from '../../components/DoctorSummary';
import { InfoRow } from '../../components/InfoRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';

/** A doctor's public profile, as patients see it. */
export function DoctorProfileCard({
  doctor,
}: {
  doctor: Schemas['Doctor'];
}): ReactElement {
  const { t } = useTranslation(['doctors', 'common']);
  const {
    formatDigits,
    formatList,
    formatMoney,
    formatYears,
    selectLocalized,
  } = useFormatters();
  const syndicateKey = doctor.is_verified
    ? 'profile.verifiedSyndicateNumber'
    : 'profile.syndicateNumber';
  return (
    <Card>
      <DoctorSummary
        doctor={doctor}
        caption={t(syndicateKey, { number: formatDigits(doctor.syndicate_no) })}
      />
      <Divider />
      <CountsRow
        items={[
          {
            label: t('profile.experience'),
            value: formatYears(doctor.years_experience),
          },
          { label: t('profile.fee'), value: formatMoney(doctor.fee_egp) },
          {
            label: t('profile.visitLength'),
            value: t('profile.minutes', { minutes: doctor.slot_minutes }),
          },
        ]}
      />
      <Divider />
      <Text variant="bodySmall" direction="content">
        {selectLocalized(doctor.bio_ar, doctor.bio_en)}
      </Text>
      <InfoRow
        icon="language-outline"
        label={t('profile.languages')}
        value={formatList(
          doctor.languages.map(language => t(`common:languages.${language}`)),
        )}
      />
    </Card>
  );
}
