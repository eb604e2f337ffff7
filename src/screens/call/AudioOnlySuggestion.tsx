import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useServices } from '../../contexts/ServicesContext';
import { ColorSchemeContext } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

interface AudioOnlySuggestionProps {
  onAccept: () => void;
  onDismiss: () => void;
}

export function AudioOnlySuggestion({
  onAccept,
  onDismiss,
}: AudioOnlySuggestionProps): ReactElement {
  const { t } = useTranslation('call');
  const { haptics } = useServices();
  const title = t('suggestion.title');

  useEffect(() => {
    haptics.triggerFeedback('warning');
    AccessibilityInfo.announceForAccessibility(title);
  }, [haptics, title]);

  return (
    <ColorSchemeContext value="light">
      <Card>
        <View>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="bodySmall" color="textMuted">
            {t('suggestion.message')}
          </Text>
        </View>
        <View style={styles.actions}>
          <Button
            size="compact"
            label={t('controls.audioOnly')}
            onPress={onAccept}
            style={styles.action}
          />
          <Button
            size="compact"
            variant="outline"
            label={t('suggestion.keepVideo')}
            onPress={onDismiss}
            style={styles.action}
          />
        </View>
      </Card>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
