import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { CopyRow } from '../../components/CopyRow';
import { useToast } from '../../components/Toast';
import { formatPhone } from '../../utils/phone';

/** Copies or dials `phone`, an E.164 number. */
export function PatientPhone({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation('staff');
  const showToast = useToast();

  const openDialer = (): void =>
    void Linking.openURL(`tel:${phone}`).catch(() =>
      showToast(t('appointment.callFailed'), 'danger'),
    );

  return (
    <>
      <CopyRow label={t('fields.phone')} value={formatPhone(phone)} />
      <Button
        variant="outline"
        size="compact"
        icon="call-outline"
        label={t('appointment.call')}
        onPress={openDialer}
      />
    </>
  );
}
