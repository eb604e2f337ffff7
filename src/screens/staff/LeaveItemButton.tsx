import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

interface LeaveItemButtonProps {
  hasNextItem: boolean;
  onPress: () => void;
}

/** The action of an item that needs no decision, because a colleague has made it. */
export function LeaveItemButton({
  hasNextItem,
  onPress,
}: LeaveItemButtonProps): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  return (
    <Button
      variant="outline"
      label={hasNextItem ? t('nextItem') : t('common:actions.done')}
      onPress={onPress}
    />
  );
}
