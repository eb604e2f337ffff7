import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CopyRow } from '../../components/CopyRow';
import { DoctorSummary } from '../../components/DoctorSummary';
import { Notice } from '../../components/Notice';
import { TitledCard } from '../../components/TitledCard';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import {
  NameRows,
  PracticeRows,
  SexRow,
} from '../doctorProfile/CredentialsSummary';
import { LicenseImage } from '../doctorProfile/LicenseImage';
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
  const { t } = useTranslation('staff');
  const { formatDoctorName } = useFormatters();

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
        <LicenseImage
          doctorId={doctor.id}
          uploadPath={item.license_image_path}
        />
        <CopyRow
          label={t('fields.syndicateNumber')}
          value={doctor.syndicate_no}
        />
        <NameRows values={doctor} />
        <SexRow values={doctor} />
      </TitledCard>
      <TitledCard icon="eye-outline" title={t('doctor.publicProfile')}>
        <PracticeRows values={doctor} />
      </TitledCard>
    </>
  );
}
