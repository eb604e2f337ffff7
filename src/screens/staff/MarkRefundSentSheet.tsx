import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, type ChoiceOption } from '../../components/ChipGroup';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useFormatters } from '../../i18n/useFormatters';
import { useMarkRefundSent } from '../../services/api/staffRefunds';
import type { Schemas } from '../../services/api/types';
import { isolateLeftToRight } from '../../utils/text';
import { formatTransferAddress } from '../payment/transferAccount';

interface MarkRefundSentSheetProps {
  isVisible: boolean;
  refund: Schemas['Refund'];
  /** The destinations that the screen has shown. Of several, none is preselected. */
  destinations: Schemas['RefundDestination'][];
  onMarked: () => void;
  onClose: () => void;
}

/** `unlisted` is a destination that the patient replaced before the screen opened. */
type Selection = Schemas['RefundDestination'] | 'unlisted';

export function MarkRefundSentSheet({
  isVisible,
  refund,
  destinations,
  onMarked,
  onClose,
}: MarkRefundSentSheetProps): ReactElement {
  const { t } = useTranslation(['staff', 'payment']);
  const { formatMoney } = useFormatters();
  const markRefundSent = useMarkRefundSent(refund.id);
  const [explicitSelection, setExplicitSelection] = useState<Selection>();
  const selection =
    explicitSelection ??
    (destinations.length === 1 ? destinations[0] : undefined);

  const options: ChoiceOption<Selection>[] = [
    ...destinations.map(destination => ({
      value: destination,
      label: `${t(`payment:methods.${destination.method}`)} ${isolateLeftToRight(
        formatTransferAddress(destination.method, destination.address),
      )}`,
    })),
    { value: 'unlisted', label: t('refund.unlistedDestination') },
  ];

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
      onClose={onClose}
    >
      <FieldFrame
        label={t('refund.sentTo')}
        hint={
          selection === 'unlisted'
            ? t('refund.unlistedDestinationHint')
            : undefined
        }
      >
        <ChipGroup
          label={t('refund.sentTo')}
          options={options}
          selectedValues={selection ? [selection] : []}
          onPress={setExplicitSelection}
        />
      </FieldFrame>
    </ConfirmSheet>
  );
}
