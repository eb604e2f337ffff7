import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Text } from './Text';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  /** The failure of the last attempt. The sheet stays open and shows it. */
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  isConfirmDisabled,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const closeUnlessLoading = (): void => {
    if (!isLoading) {
      onClose();
    }
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={closeUnlessLoading}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="text"
            isDisabled={isLoading}
            onPress={onClose}
          />
        </>
      }
    >
      <Text color="textMuted">{message}</Text>
      {children}
    </BottomSheet>
  );
}
