import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** Each screen draws its own header. */
export const stackScreenOptions: NativeStackNavigationOptions = {
  headerShown: false,
};

type RootStackType = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- `useNavigation` is typed by merging into this interface.
  interface RootNavigator extends RootStackType {}
}
