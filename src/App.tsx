import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServerConnectionProvider } from './contexts/ApiContext';
import { LocaleProvider } from './contexts/LocaleProvider';
import { ServicesContext } from './contexts/ServicesContext';
import { SessionProvider } from './contexts/SessionContext';
import { ErrorBoundary } from './routes/ErrorBoundary';
import { RootNavigator } from './routes/RootNavigator';
import type { Services } from './services/services';
import { createThemedStyles } from './styles/theme';

interface Props {
  services: Services;
}

export function App({ services }: Props): ReactElement {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <LocaleProvider>
            <ServerConnectionProvider>
              <SessionProvider>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </SessionProvider>
            </ServerConnectionProvider>
          </LocaleProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
