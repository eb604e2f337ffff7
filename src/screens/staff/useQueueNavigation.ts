import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useToast } from '../../components/Toast';
import { useServices } from '../../contexts/ServicesContext';

interface QueueNavigationOptions {
  queueRoute: 'PaymentQueue' | 'VerificationQueue' | 'RefundQueue';
  queuedIds: readonly string[];
  currentId: string;
  /** Names the current item in the announcement, which shows over the next one. */
  currentLabel: string;
  /** Replaces the current screen with the review of `id`. */
  openItem: (id: string) => void;
}

interface QueueNavigation {
  /** Whether `leaveItem` opens another item. */
  hasNextItem: boolean;
  leaveItem: () => void;
  /** Announces a saved decision with `message`, then leaves the item if it is the top screen. */
  finishReview: (message: string) => void;
}

/** Moves through a queue. A review that was opened from elsewhere returns there instead. */
export function useQueueNavigation({
  queueRoute,
  queuedIds,
  currentId,
  currentLabel,
  openItem,
}: QueueNavigationOptions): QueueNavigation {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const showToast = useToast();
  const isOpenedFromQueue = useNavigationState(
    ({ routes, index }) => routes[index - 1]?.name === queueRoute,
  );
  const nextId = isOpenedFromQueue
    ? (queuedIds[queuedIds.indexOf(currentId) + 1] ??
      queuedIds.find(id => id !== currentId))
    : undefined;

  const leaveItem = (): void =>
    nextId ? openItem(nextId) : navigation.goBack();

  return {
    hasNextItem: nextId !== undefined,
    leaveItem,
    finishReview: message => {
      haptics.triggerFeedback('success');
      showToast(`${message}: ${currentLabel}`, 'success');
      // `leaveItem` acts on the top screen, and staff can open another before the reply arrives.
      if (navigation.isFocused()) {
        leaveItem();
      }
    },
  };
}
