import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AppointmentDetailScreen } from '../screens/appointments/AppointmentDetailScreen';
import { AppointmentsScreen } from '../screens/appointments/AppointmentsScreen';
import { RescheduleScreen } from '../screens/appointments/RescheduleScreen';
import { PatientProfileScreen } from '../screens/auth/PatientProfileScreen';
import { ConfirmBookingScreen } from '../screens/booking/ConfirmBookingScreen';
import { DoctorDetailScreen } from '../screens/doctors/DoctorDetailScreen';
import { DoctorsScreen } from '../screens/doctors/DoctorsScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { PaymentScreen } from '../screens/payment/PaymentScreen';
import { CareTeamScreen } from '../screens/record/CareTeamScreen';
import { RecordScreen } from '../screens/record/RecordScreen';
import { SettingsTabScreen } from '../screens/settings/SettingsScreen';
import { renderAccountScreens, renderVisitScreens } from './sharedScreens';
import { Stack, stackScreenOptions } from './Stack';
import { renderTabBar, tabScreenOptions } from './TabBar';
import type { PatientTabParamList } from './types';

const Tab = createBottomTabNavigator<PatientTabParamList>();

export function PatientNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackScreenOptions}>
      <Stack.Screen name="PatientTabs" component={PatientTabs} />
      <Stack.Screen name="PatientProfile" component={PatientProfileScreen} />
      <Stack.Screen name="DoctorDetail" component={DoctorDetailScreen} />
      <Stack.Screen name="ConfirmBooking" component={ConfirmBookingScreen} />
      <Stack.Screen name="Payment" component={PaymentScreen} />
      <Stack.Screen
        name="AppointmentDetail"
        component={AppointmentDetailScreen}
      />
      <Stack.Screen name="Reschedule" component={RescheduleScreen} />
      <Stack.Screen name="CareTeam" component={CareTeamScreen} />
      {renderVisitScreens()}
      {renderAccountScreens()}
    </Stack.Navigator>
  );
}

function PatientTabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={tabScreenOptions} tabBar={renderTabBar}>
      <Tab.Screen name="Doctors" component={DoctorsScreen} />
      <Tab.Screen name="Appointments" component={AppointmentsScreen} />
      <Tab.Screen name="Messages" component={MessagesScreen} />
      <Tab.Screen name="Record" component={RecordScreen} />
      <Tab.Screen name="Settings" component={SettingsTabScreen} />
    </Tab.Navigator>
  );
}
