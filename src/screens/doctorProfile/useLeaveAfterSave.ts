import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useToast } from '../../components/Toast';
import { useServices } from '../../contexts/ServicesContext';
import { useRunWhenFocused } from '../../routes/useRunWhenFocused';

interface LeaveAfterSave {
  /** Turn the screen's `DiscardGuard` off while this is true. */
  isSaved: boolean;
  leaveScreen: (message: string) => void;
}

/** Announces a save and goes back one render later, once the `DiscardGuard` is off. */
export function useLeaveAfterSave(): LeaveAfterSave {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const showToast = useToast();
  const runWhenFocused = useRunWhenFocused();
  const [isSaved, setIsSaved] = useState(false);

  useEffect(() => {
    if (isSaved) {
      runWhenFocused(navigation.goBack);
    }
  }, [isSaved, navigation, runWhenFocused]);

  return {
    isSaved,
    leaveScreen: message => {
      haptics.triggerFeedback('success');
      showToast(message, 'success');
      setIsSaved(true);
    },
  };
}
