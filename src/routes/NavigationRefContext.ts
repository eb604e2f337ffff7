import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';

import { createRequiredContext } from '../contexts/createRequiredContext';
import type { RootStackParamList } from './types';

type NavigationRef = NavigationContainerRefWithCurrent<RootStackParamList>;

/** Lets code outside any screen navigate, such as the handler of a notification tap. */
export const [NavigationRefContext, useNavigationRef] =
  createRequiredContext<NavigationRef>('NavigationRefContext');
