import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppWithTestLogins,
  type DevelopmentServices,
} from '../testLogins/AppWithTestLogins';
import { layoutDirection } from './browserLocale';

export function PreviewRoot({
  services,
}: {
  services: DevelopmentServices;
}): ReactElement {
  // react-native-web resolves start and end styles from the `dir` prop, which
  // React Native's types lack.
  const webProps = {
    dir: useSyncExternalStore(
      layoutDirection.subscribe,
      layoutDirection.getValue,
    ),
  };

  return (
    <View {...webProps} style={styles.root}>
      <AppWithTestLogins services={services} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
