import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';

export function AppointmentLink({
  appointmentId,
}: {
  appointmentId: string;
}): ReactElement {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  return (
    <Card>
      <MenuRow
        icon="calendar-outline"
        label={t('appointment.open')}
        description={t('appointment.openDescription')}
        onPress={() =>
          navigation.navigate(
            'StaffAppointment',
            { appointmentId },
            { pop: true },
          )
        }
      />
    </Card>
  );
}
