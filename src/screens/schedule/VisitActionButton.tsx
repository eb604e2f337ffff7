import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useToast } from '../../components/Toast';
import { useIsOnline } from '../../contexts/ApiContext';
import { useVisitAction, type VisitAction } from '../../services/api/schedule';
import type { Schemas } from '../../services/api/types';

interface Props {
  appointment: Schemas['Appointment'];
  action: VisitAction;
  variant?: ButtonVariant;
}

/** A button for an action that cannot be undone, with the sheet that confirms it. */
export function VisitActionButton({
  appointment,
  action,
  variant,
}: Props): ReactElement {
  const { t } = useTranslation('schedule');
  const showToast = useToast();
  const isOnline = useIsOnline();
  const visitAction = useVisitAction(appointment.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const context = appointment.patient.sex;

  function openConfirmation(): void {
    visitAction.reset();
    setIsConfirming(true);
  }

  // Success unmounts this button, and `mutate` would then skip its callback.
  function confirmAction(): void {
    visitAction.mutateAsync(action).then(
      () => showToast(t(`visit.${action}.done`)),
      () => undefined,
    );
  }

  return (
    <>
      <Button
        variant={variant}
        label={t(`visit.${action}.action`)}
        isDisabled={!isOnline}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive={action !== 'complete'}
        title={t(`visit.${action}.title`)}
        message={t(`visit.${action}.message`, { context })}
        confirmLabel={t(`visit.${action}.confirm`)}
        isLoading={visitAction.isPending}
        error={visitAction.error}
        onConfirm={confirmAction}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
