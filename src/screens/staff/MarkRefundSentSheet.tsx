import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useFormatters } from '../../i18n/useFormatters';
import { useMarkRefundSent } from '../../services/api/staffRefunds';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../styles/tokens';
import { formatTransferAddress } from '../payment/transferAccount';
import { DestinationOption } from './DestinationOption';
import { isSameDestination } from './useShownDestinations';

type Destination = Schemas['RefundDestination'];

interface MarkRefundSentSheetProps {
  isVisible: boolean;
  refund: Schemas['Refund'];
  /** The destinations that the screen has shown. Of several, none is preselected. */
  destinations: Destination[];
  onMarked: () => void;
  onClose: () => void;
}

/** `unlisted` is a destination that the patient replaced before the screen opened. */
type Selection = Destination | 'unlisted';

export function MarkRefundSentSheet({
  isVisible,
  refund,
  destinations,
  onMarked,
  onClose,
}: MarkRefundSentSheetProps): ReactElement {
  const { t } = useTranslation(['staff', 'payment']);
  const { formatDetails, formatMoney } = useFormatters();
  const markRefundSent = useMarkRefundSent(refund.id);
  const [explicitSelection, setExplicitSelection] = useState<Selection>();
  const selection =
    explicitSelection ??
    (destinations.length === 1 ? destinations[0] : undefined);

  const formatCaption = (destination: Destination): string => {
    const isCurrent =
      refund.destination && isSameDestination(destination, refund.destination);
    return formatDetails([
      t(`payment:methods.${destination.method}`),
      isCurrent
        ? t('refund.currentDestination')
        : t('refund.replacedDestination'),
    ]);
  };

  const closeSheet = (): void => {
    setExplicitSelection(undefined);
    markRefundSent.reset();
    onClose();
  };

  const submitConfirmation = (): void =>
    markRefundSent.mutate(selection === 'unlisted' ? undefined : selection, {
      onSuccess: () => {
        onClose();
        onMarked();
      },
    });

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('refund.confirmTitle', {
        amount: formatMoney(refund.amount_egp),
      })}
      message={t('refund.confirmMessage')}
      confirmLabel={t('refund.confirm')}
      isConfirmDisabled={selection === undefined}
      isLoading={markRefundSent.isPending}
      error={markRefundSent.error}
      onConfirm={submitConfirmation}
      onClose={closeSheet}
    >
      <FieldFrame
        label={t('refund.sentTo')}
        hint={
          selection === 'unlisted'
            ? t('refund.unlistedDestinationHint')
            : undefined
        }
      >
        <View
          role="radiogroup"
          aria-label={t('refund.sentTo')}
          style={styles.options}
        >
          {destinations.map(destination => (
            <DestinationOption
              key={`${destination.method}:${destination.address}`}
              label={formatTransferAddress(
                destination.method,
                destination.address,
              )}
              labelDirection="ltr"
              caption={formatCaption(destination)}
              isSelected={selection === destination}
              onPress={() => setExplicitSelection(destination)}
            />
          ))}
          <DestinationOption
            label={t('refund.unlistedDestination')}
            isSelected={selection === 'unlisted'}
            onPress={() => setExplicitSelection('unlisted')}
          />
        </View>
      </FieldFrame>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
