import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, type ComponentType, type ReactElement } from 'react';

import { ToastProvider } from '../components/Toast';
import { ActiveSessionProvider } from '../contexts/ActiveSessionProvider';
import { useServices } from '../contexts/ServicesContext';
import { useCurrentUser, useSessionState } from '../contexts/SessionContext';
import { SessionUnreadableScreen } from '../screens/auth/SessionUnreadableScreen';
import type { Schemas } from '../services/api/types';
import type { SessionState } from '../services/session/sessionManager';
import { DoctorNavigator } from './DoctorNavigator';
import { NavigationRefContext } from './NavigationRefContext';
import { PatientNavigator } from './PatientNavigator';
import { RoleChoiceNavigator } from './RoleChoiceNavigator';
import { SignedInProviders } from './SignedInProviders';
import { SignedOutNavigator } from './SignedOutNavigator';
import { StaffNavigator } from './StaffNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import type { RootStackParamList } from './types';

type NavigatorName = Schemas['Role'] | 'staff' | 'roleChoice';

const signedInNavigators: Record<NavigatorName, ComponentType> = {
  roleChoice: RoleChoiceNavigator,
  patient: PatientNavigator,
  doctor: DoctorNavigator,
  staff: StaffNavigator,
};

/** Chooses the navigator from the session's state and the user's role. */
export function RootNavigator(): ReactElement {
  const { splash } = useServices();
  const state = useSessionState();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      void splash.hideSplash();
    }
  }, [splash, isLoading]);

  return (
    <NavigationRefContext value={navigationRef}>
      {renderSessionState(state)}
    </NavigationRefContext>
  );
}

function renderSessionState(state: SessionState): ReactElement | null {
  switch (state.status) {
    case 'loading':
      return null;
    case 'unreadable':
      return <SessionUnreadableScreen />;
    case 'signed_out':
      return (
        <ThemedNavigationContainer>
          <SignedOutNavigator />
        </ThemedNavigationContainer>
      );
    case 'signed_in':
      return (
        <ActiveSessionProvider
          key={state.session.storedUser.id}
          session={state.session}
        >
          <ToastProvider>
            <SignedInProviders>
              <SignedInNavigator />
            </SignedInProviders>
          </ToastProvider>
        </ActiveSessionProvider>
      );
  }
}

function SignedInNavigator(): ReactElement {
  const user = useCurrentUser();
  const name: NavigatorName = user.is_staff
    ? 'staff'
    : (user.role ?? 'roleChoice');
  const Navigator = signedInNavigators[name];

  // The key discards the previous role's history, including the screens that roles share.
  return (
    <ThemedNavigationContainer key={name}>
      <Navigator />
    </ThemedNavigationContainer>
  );
}
