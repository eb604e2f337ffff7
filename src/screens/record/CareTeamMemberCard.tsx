import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Divider } from '../../components/Divider';
import { DoctorSummary } from '../../components/DoctorSummary';
import { ErrorNotice } from '../../components/ErrorNotice';
import { InfoRow } from '../../components/InfoRow';
import { useToast } from '../../components/Toast';
import { useIsOnline, useServerNow } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import { useGrantAccess, useRevokeAccess } from '../../services/api/careTeam';
import type { Schemas } from '../../services/api/types';
import { MINUTE_MS } from '../../utils/time';

export function CareTeamMemberCard({
  member,
}: {
  member: Schemas['CareTeamMember'];
}): ReactElement {
  const { t } = useTranslation('record');
  const { formatDate, formatDateTime, formatDoctorName } = useFormatters();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const now = useServerNow(MINUTE_MS);
  const grantAccess = useGrantAccess(member.doctor_id);
  const revokeAccess = useRevokeAccess(member.doctor_id);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasAccess = member.revoked_at === undefined;
  const name = formatDoctorName(member.doctor);

  function openConfirmation(): void {
    revokeAccess.reset();
    setIsConfirming(true);
  }

  function confirmRevocation(): void {
    revokeAccess.mutate(undefined, {
      onSuccess: () => {
        setIsConfirming(false);
        showToast(t('careTeam.revoked', { name }));
      },
    });
  }

  function grantAgain(): void {
    grantAccess.mutate(undefined, {
      onSuccess: () => showToast(t('careTeam.granted', { name })),
    });
  }

  return (
    <Card>
      <DoctorSummary
        doctor={member.doctor}
        trailing={
          <Badge
            tone={hasAccess ? 'success' : 'neutral'}
            label={t(hasAccess ? 'careTeam.hasAccess' : 'careTeam.noAccess')}
          />
        }
      />
      <Divider />
      <InfoRow
        icon="calendar-outline"
        label={t(hasAccess ? 'careTeam.grantedOn' : 'careTeam.revokedOn')}
        value={formatDate(member.revoked_at ?? member.granted_at)}
      />
      <InfoRow
        icon="eye-outline"
        label={t('careTeam.lastOpened')}
        value={
          member.last_opened_at === undefined
            ? t('careTeam.neverOpened')
            : formatDateTime(member.last_opened_at, now)
        }
      />
      <ErrorNotice error={grantAccess.error} />
      <Button
        variant={hasAccess ? 'dangerOutline' : 'outline'}
        size="compact"
        label={t(hasAccess ? 'careTeam.revoke' : 'careTeam.grant')}
        isDisabled={!isOnline}
        isLoading={grantAccess.isPending}
        onPress={hasAccess ? openConfirmation : grantAgain}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('careTeam.revokeTitle', { name })}
        message={t('careTeam.revokeMessage', { context: member.doctor.sex })}
        confirmLabel={t('careTeam.revokeConfirm')}
        isLoading={revokeAccess.isPending}
        error={revokeAccess.error}
        onConfirm={confirmRevocation}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
