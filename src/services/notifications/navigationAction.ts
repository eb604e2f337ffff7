import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type Route,
} from '@react-navigation/native';

import type { Destination } from './destination';

type StackRoute = Pick<Route<string>, 'name' | 'params'>;

/** Returns the action that shows `destination`, given the root stack's `routes`, bottom first. */
export function getNavigationAction(
  { name, params }: Destination,
  routes: StackRoute[],
): NavigationAction {
  if (name === 'DoctorTabs') {
    return CommonActions.navigate(name, params, { pop: true });
  }
  const appointmentId = getAppointmentId(params);
  const callRoute = routes.find(
    route =>
      route.name === 'Call' && getAppointmentId(route.params) === appointmentId,
  );
  if (name === 'PreCall' && callRoute) {
    // The check would take the camera from the running call.
    return StackActions.popTo('Call', callRoute.params);
  }
  // `navigate` reuses a top screen of the same name, whose open sheet or half-filled form would then
  // act on another appointment.
  return getAppointmentId(routes.at(-1)?.params) === appointmentId
    ? CommonActions.navigate(name, params)
    : StackActions.push(name, params);
}

function getAppointmentId(params: object | undefined): unknown {
  return params && 'appointmentId' in params ? params.appointmentId : undefined;
}
