import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { Schemas } from '../../services/api/types';

interface ClosedThreadFooterProps {
  reason: Schemas['ThreadClosedReason'];
  doctor: Schemas['DoctorSummary'];
  isDoctor: boolean;
}

/** Takes the composer's place, says why the thread is closed, and offers a patient the way forward. */
export function ClosedThreadFooter({
  reason,
  doctor,
  isDoctor,
}: ClosedThreadFooterProps): ReactElement {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();

  const action =
    reason === 'doctor_unavailable'
      ? {
          label: t('empty.action'),
          onPress: () =>
            navigation.navigate(
              'PatientTabs',
              { screen: 'Doctors' },
              { pop: true },
            ),
        }
      : {
          label: t('closed.bookAgain'),
          onPress: () =>
            navigation.navigate('DoctorDetail', { doctorId: doctor.id }),
        };

  return (
    <>
      <Notice
        tone="primary"
        icon="lock-closed-outline"
        title={t('closed.title')}
        message={t(`closed.${reason}`, {
          context: isDoctor ? 'doctor' : doctor.sex,
        })}
      />
      {!isDoctor && <Button {...action} />}
    </>
  );
}
