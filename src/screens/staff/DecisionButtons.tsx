import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useIsOnline } from '../../contexts/ApiContext';
import { spacing } from '../../styles/tokens';

interface DecisionButtonsProps {
  acceptLabel: string;
  isAccepting?: boolean;
  isAcceptDisabled?: boolean;
  onAccept: () => void;
  onReject: () => void;
}

export function DecisionButtons({
  acceptLabel,
  isAccepting,
  isAcceptDisabled,
  onAccept,
  onReject,
}: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation('staff');
  const isOnline = useIsOnline();
  return (
    <View style={styles.row}>
      <Button
        variant="dangerOutline"
        label={t('reject')}
        isDisabled={!isOnline || isAccepting}
        onPress={onReject}
        style={styles.reject}
      />
      <Button
        label={acceptLabel}
        isLoading={isAccepting}
        isDisabled={!isOnline || isAcceptDisabled}
        onPress={onAccept}
        style={styles.accept}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  reject: { flexGrow: 1 },
  accept: { flexGrow: 2, maxWidth: '100%' },
});
