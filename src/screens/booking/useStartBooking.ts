import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useCurrentUser } from '../../contexts/SessionContext';
import type { SlotSelection } from '../../routes/types';

/** Returns a function that opens Confirm for a slot, after profile setup if the patient has no profile. */
export function useStartBooking(): (selection: SlotSelection) => void {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const hasProfile = useCurrentUser().has_profile;
  return useCallback(
    selection => {
      haptics.triggerFeedback('selection');
      if (hasProfile) {
        navigation.navigate('ConfirmBooking', selection);
      } else {
        navigation.navigate('PatientProfile', { booking: selection });
      }
    },
    [haptics, hasProfile, navigation],
  );
}
