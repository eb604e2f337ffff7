import { CommonActions, StackActions } from '@react-navigation/native';

import { getNavigationAction } from './navigationAction';

const tabsRoute = { name: 'PatientTabs' };
const params = { appointmentId: 'visit' };

test('another appointment opens in a screen of its own', () => {
  const routes = [
    tabsRoute,
    { name: 'Payment', params: { appointmentId: 'other' } },
  ];

  expect(getNavigationAction({ name: 'Payment', params }, routes)).toEqual(
    StackActions.push('Payment', params),
  );
});

test('the appointment on screen is not opened twice', () => {
  const routes = [tabsRoute, { name: 'Payment', params: { ...params } }];

  expect(getNavigationAction({ name: 'Payment', params }, routes)).toEqual(
    CommonActions.navigate('Payment', params),
  );
});

test('a running call is shown instead of the pre-call check', () => {
  const callParams = { ...params, audioOnly: true };
  const routes = [
    tabsRoute,
    { name: 'Call', params: callParams },
    { name: 'Thread', params: { threadId: 'thread' } },
  ];

  expect(getNavigationAction({ name: 'PreCall', params }, routes)).toEqual(
    StackActions.popTo('Call', callParams),
  );
});
