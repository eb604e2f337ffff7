import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { DoctorSummary } from '../../components/DoctorSummary';
import { useServerNow } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { MINUTE_MS } from '../../utils/time';
import { BadgeRow } from './QueueCard';

interface StaffDoctorProps {
  item: Schemas['StaffDoctor'];
}

export function StaffDoctorCard({ item }: StaffDoctorProps): ReactElement {
  const { doctor } = item;
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const { formatDigits } = useFormatters();
  return (
    <Card
      onPress={() =>
        navigation.navigate('DoctorReview', { doctorId: doctor.id })
      }
    >
      <DoctorSummary
        doctor={doctor}
        caption={t('doctor.syndicateCaption', {
          number: formatDigits(doctor.syndicate_no),
        })}
      />
      <Divider />
      <BadgeRow>
        <DoctorStatusBadge item={item} />
        {item.duplicate_doctors.length > 0 && (
          <Badge tone="warning" label={t('doctor.duplicate.badge')} />
        )}
      </BadgeRow>
    </Card>
  );
}

export function DoctorStatusBadge({ item }: StaffDoctorProps): ReactElement {
  const { t } = useTranslation('staff');
  const { formatTimeAgo } = useFormatters();
  const now = useServerNow(MINUTE_MS);

  switch (item.status) {
    case 'verified':
      return <Badge tone="success" label={t('doctor.status.verified')} />;
    case 'rejected':
      return (
        <Badge
          tone="danger"
          label={t(`doctor.status.${item.is_revoked ? 'revoked' : 'rejected'}`)}
        />
      );
    default:
      return (
        <Badge
          tone="info"
          label={t('doctor.status.submitted', {
            timeAgo: formatTimeAgo(item.submitted_at, now),
          })}
        />
      );
  }
}
