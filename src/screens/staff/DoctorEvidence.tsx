import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AuthenticatedImage } from '../../components/AuthenticatedImage';
import { Card } from '../../components/Card';
import { CopyRow } from '../../components/CopyRow';
import { Divider } from '../../components/Divider';
import { DoctorSummary } from '../../components/DoctorSummary';
import { InfoRow } from '../../components/InfoRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TitledCard } from '../../components/TitledCard';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { ReasonCard } from './ReasonCard';
import { DoctorStatusBadge } from './StaffDoctorCard';

interface DoctorEvidenceProps {
  item: Schemas['StaffDoctor'];
  onOpenDoctor: (doctorId: string) => void;
}

/** The license, the values that staff compare it with, and what patients will read. */
export function DoctorEvidence({
  item,
  onOpenDoctor,
}: DoctorEvidenceProps): ReactElement {
  const { doctor } = item;
  const { t } = useTranslation(['staff', 'common']);
  const { formatDoctorName, formatList, formatMoney, formatYears } =
    useFormatters();

  return (
    <>
      {item.duplicate_doctors.map(duplicate => (
        <Notice
          key={duplicate.id}
          tone="warning"
          title={t('doctor.duplicate.title')}
          message={t(
            `doctor.duplicate.${duplicate.is_verified ? 'verified' : 'pending'}`,
            { doctor: formatDoctorName(duplicate) },
          )}
          action={{
            label: t('doctor.duplicate.open'),
            onPress: () => onOpenDoctor(duplicate.id),
          }}
        />
      ))}
      <Card>
        <DoctorSummary
          doctor={doctor}
          trailing={<DoctorStatusBadge item={item} />}
        />
      </Card>
      <ReasonCard reason={item.reject_reason} />
      <TitledCard icon="id-card-outline" title={t('doctor.compare')}>
        <AuthenticatedImage
          path={`/doctors/${doctor.id}/license`}
          version={item.license_image_path}
          label={t('doctor.license')}
          resizeMode="contain"
          style={styles.license}
        />
        <CopyRow
          label={t('fields.syndicateNumber')}
          value={doctor.syndicate_no}
        />
        <InfoRow label={t('fields.arabicName')} value={doctor.full_name_ar} />
        <InfoRow label={t('fields.englishName')} value={doctor.full_name_en} />
        <InfoRow
          label={t('fields.sex')}
          value={t(`common:sex.${doctor.sex}`)}
        />
      </TitledCard>
      <TitledCard icon="eye-outline" title={t('doctor.publicProfile')}>
        <InfoRow
          label={t('fields.experience')}
          value={formatYears(doctor.years_experience)}
        />
        <InfoRow label={t('fields.fee')} value={formatMoney(doctor.fee_egp)} />
        <InfoRow
          label={t('fields.languages')}
          value={formatList(
            doctor.languages.map(language => t(`common:languages.${language}`)),
          )}
        />
        <Divider />
        <Text variant="bodySmall" direction="content">
          {doctor.bio_ar}
        </Text>
        <Text variant="bodySmall" direction="content">
          {doctor.bio_en}
        </Text>
      </TitledCard>
    </>
  );
}

const styles = StyleSheet.create({
  license: { height: 208 },
});
