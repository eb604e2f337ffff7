import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { applyFieldErrors } from '../../components/form/applyFieldErrors';
import { ChoiceField } from '../../components/form/ChoiceField';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../contexts/ApiContext';
import { useSaveRefundDestination } from '../../services/api/payments';
import type { Schemas } from '../../services/api/types';
import {
  formatTransferAddress,
  isValidTransferAddress,
  TRANSFER_METHODS,
  transferAddressSchema,
  transferMethodIcons,
  transferMethodSchema,
} from './transferAccount';
import { TransferAddressField } from './TransferAddressField';

interface RefundDestinationSheetProps {
  isVisible: boolean;
  /** The saved destination, if there is one. */
  destination?: Schemas['RefundDestination'];
  onSaved?: () => void;
  onClose: () => void;
}

const destinationSchema = v.pipe(
  v.object({
    method: transferMethodSchema,
    address: transferAddressSchema,
  }),
  v.forward(
    v.partialCheck(
      [['method'], ['address']],
      ({ method, address }) => isValidTransferAddress(method, address),
      'invalid_phone',
    ),
    ['address'],
  ),
);

/** Asks where to send the patient's refunds, and saves the answer. Closing it keeps what was typed. */
export function RefundDestinationSheet({
  isVisible,
  destination,
  onSaved,
  onClose,
}: RefundDestinationSheetProps): ReactElement {
  const { t } = useTranslation(['payment', 'common']);
  const isOnline = useIsOnline();
  const saveDestination = useSaveRefundDestination();
  const { control, handleSubmit, setError } = useForm({
    resolver: valibotResolver(destinationSchema),
    values: {
      method: destination?.method ?? 'instapay',
      address: destination
        ? formatTransferAddress(destination.method, destination.address)
        : '',
    },
  });
  const method = useWatch({ control, name: 'method' });

  const submitForm = handleSubmit(values =>
    saveDestination.mutate(values, {
      onSuccess: () => {
        onClose();
        onSaved?.();
      },
      onError: error => applyFieldErrors(error, setError),
    }),
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('refundDestination.title')}
      onClose={onClose}
      footer={
        <>
          <OfflineBanner message={t('common:offline.action')} />
          <ErrorNotice error={saveDestination.error} />
          <Button
            label={t('common:actions.save')}
            isLoading={saveDestination.isPending}
            isDisabled={!isOnline}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <Text color="textMuted">{t('refundDestination.message')}</Text>
      <ChoiceField
        control={control}
        name="method"
        label={t('refundDestination.method')}
        options={TRANSFER_METHODS.map(value => ({
          value,
          label: t(`methods.${value}`),
          icon: transferMethodIcons[value],
        }))}
      />
      <TransferAddressField
        control={control}
        name="address"
        method={method}
        label={t(`ownAddress.${method}`)}
      />
    </BottomSheet>
  );
}
