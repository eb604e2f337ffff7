import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../contexts/SessionContext';
import { AvailabilityScreen } from '../screens/doctorProfile/AvailabilityScreen';
import { CredentialsScreen } from '../screens/doctorProfile/CredentialsScreen';
import { DoctorProfileScreen } from '../screens/doctorProfile/DoctorProfileScreen';
import { DoctorProfilePreviewScreen } from '../screens/doctorProfile/DoctorProfilePreviewScreen';
import { EditDoctorProfileScreen } from '../screens/doctorProfile/EditDoctorProfileScreen';
import { TimeOffScreen } from '../screens/doctorProfile/TimeOffScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { OutcomeEditorScreen } from '../screens/schedule/OutcomeEditorScreen';
import { OutcomePreviewScreen } from '../screens/schedule/OutcomePreviewScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { VisitScreen } from '../screens/schedule/VisitScreen';
import { renderAccountScreens, renderVisitScreens } from './sharedScreens';
import { Stack, stackScreenOptions } from './Stack';
import { renderTabBar, tabScreenOptions } from './TabBar';
import type { DoctorTabParamList } from './types';

const Tab = createBottomTabNavigator<DoctorTabParamList>();

export function DoctorNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackScreenOptions}>
      <Stack.Screen name="DoctorTabs" component={DoctorTabs} />
      <Stack.Screen name="Visit" component={VisitScreen} />
      <Stack.Screen name="OutcomeEditor" component={OutcomeEditorScreen} />
      <Stack.Screen name="OutcomePreview" component={OutcomePreviewScreen} />
      <Stack.Screen name="Credentials" component={CredentialsScreen} />
      <Stack.Screen
        name="EditDoctorProfile"
        component={EditDoctorProfileScreen}
      />
      <Stack.Screen
        name="DoctorProfilePreview"
        component={DoctorProfilePreviewScreen}
      />
      <Stack.Screen name="Availability" component={AvailabilityScreen} />
      <Stack.Screen name="TimeOff" component={TimeOffScreen} />
      {renderVisitScreens()}
      {renderAccountScreens()}
    </Stack.Navigator>
  );
}

function DoctorTabs(): ReactElement {
  const user = useCurrentUser();
  return (
    <Tab.Navigator
      initialRouteName={user.has_profile ? 'Schedule' : 'DoctorProfile'}
      screenOptions={tabScreenOptions}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="Schedule" component={ScheduleScreen} />
      <Tab.Screen name="Messages" component={MessagesScreen} />
      <Tab.Screen name="DoctorProfile" component={DoctorProfileScreen} />
    </Tab.Navigator>
  );
}
