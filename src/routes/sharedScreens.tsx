import type { ReactElement } from 'react';

import { RoleChoiceScreen } from '../screens/auth/RoleChoiceScreen';
import { CallScreen } from '../screens/call/CallScreen';
import { PreCallScreen } from '../screens/call/PreCallScreen';
import { ThreadScreen } from '../screens/messages/ThreadScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { OutcomeScreen } from '../screens/record/OutcomeScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { Stack } from './Stack';

/** The screens of every signed-in user. */
export function renderAccountScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
    </Stack.Group>
  );
}

/** The screens that patients and doctors share. */
export function renderVisitScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Thread" component={ThreadScreen} />
      <Stack.Screen name="PreCall" component={PreCallScreen} />
      <Stack.Screen
        name="Call"
        component={CallScreen}
        options={{ gestureEnabled: false, animation: 'fade' }}
      />
      <Stack.Screen name="Outcome" component={OutcomeScreen} />
    </Stack.Group>
  );
}
