import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** While `hasUnsavedChanges`, asks before the back button or gesture removes the screen. */
export function DiscardGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action),
  );

  const discardChanges = (): void => {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  };

  return (
    <ConfirmSheet
      isDestructive
      isVisible={blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
