import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that goes back to the appointment if it is in the stack, and replaces the screen otherwise. */
export function useOpenAppointment(appointmentId: string): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(
      StackActions.popTo('AppointmentDetail', { appointmentId }),
    );
}
