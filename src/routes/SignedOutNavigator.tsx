import type { ReactElement } from 'react';

import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { Stack, stackScreenOptions } from './Stack';

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackScreenOptions}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
