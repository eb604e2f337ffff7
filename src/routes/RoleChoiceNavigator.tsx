import type { ReactElement } from 'react';

import { renderAccountScreens } from './sharedScreens';
import { Stack, stackScreenOptions } from './Stack';

export function RoleChoiceNavigator(): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName="RoleChoice"
      screenOptions={stackScreenOptions}
    >
      {renderAccountScreens()}
    </Stack.Navigator>
  );
}
