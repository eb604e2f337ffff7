import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the stack's screens and shows the Doctors tab. */
export function useOpenDoctors(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('PatientTabs', { screen: 'Doctors' }, { pop: true });
}
