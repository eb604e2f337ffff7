import type { ReactElement } from 'react';

import { DoctorReviewScreen } from '../screens/staff/DoctorReviewScreen';
import { PaymentQueueScreen } from '../screens/staff/PaymentQueueScreen';
import { PaymentReviewScreen } from '../screens/staff/PaymentReviewScreen';
import { ReassignQueueScreen } from '../screens/staff/ReassignQueueScreen';
import { RefundQueueScreen } from '../screens/staff/RefundQueueScreen';
import { RefundReviewScreen } from '../screens/staff/RefundReviewScreen';
import { StaffAppointmentScreen } from '../screens/staff/StaffAppointmentScreen';
import { StaffHomeScreen } from '../screens/staff/StaffHomeScreen';
import { VerificationQueueScreen } from '../screens/staff/VerificationQueueScreen';
import { renderAccountScreens } from './sharedScreens';
import { Stack, stackScreenOptions } from './Stack';

export function StaffNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackScreenOptions}>
      <Stack.Screen name="StaffHome" component={StaffHomeScreen} />
      <Stack.Screen
        name="VerificationQueue"
        component={VerificationQueueScreen}
      />
      <Stack.Screen name="DoctorReview" component={DoctorReviewScreen} />
      <Stack.Screen name="PaymentQueue" component={PaymentQueueScreen} />
      <Stack.Screen name="PaymentReview" component={PaymentReviewScreen} />
      <Stack.Screen name="RefundQueue" component={RefundQueueScreen} />
      <Stack.Screen name="RefundReview" component={RefundReviewScreen} />
      <Stack.Screen name="ReassignQueue" component={ReassignQueueScreen} />
      <Stack.Screen
        name="StaffAppointment"
        component={StaffAppointmentScreen}
      />
      {renderAccountScreens()}
    </Stack.Navigator>
  );
}
