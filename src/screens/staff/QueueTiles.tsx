import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { radius, spacing, typography } from '../../styles/tokens';

const QUEUES = [
  { name: 'payment', route: 'PaymentQueue', icon: 'receipt-outline' },
  {
    name: 'verification',
    route: 'VerificationQueue',
    icon: 'shield-checkmark-outline',
  },
  { name: 'refund', route: 'RefundQueue', icon: 'arrow-undo-outline' },
  { name: 'reassignment', route: 'ReassignQueue', icon: 'people-outline' },
] as const;

const TILE_HEIGHT = 128;

export function QueueTiles({
  summary,
}: {
  summary: Schemas['StaffSummary'];
}): ReactElement {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.grid}>
      {QUEUES.map(({ name, route, icon }) => {
        const itemCount = summary[`${name}_count`];
        const title = t(`queues.${name}.title`);
        return (
          <Card
            key={name}
            accessibilityLabel={t('home.queueLabel', { title, itemCount })}
            onPress={() => navigation.navigate(route)}
            style={styles.tile}
          >
            <View style={styles.header}>
              <IconCircle icon={icon} />
              {/* A lone Arabic zero is only a dot, so an empty queue shows a tick. */}
              {itemCount > 0 ? (
                <Text variant="display" color="primary">
                  {formatNumber(itemCount)}
                </Text>
              ) : (
                <Icon name="checkmark" size={24} color="success" />
              )}
            </View>
            <View>
              <Text variant="heading" maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
              <Text variant="caption" color="textMuted">
                {itemCount > 0
                  ? t(`queues.${name}.description`)
                  : t('home.nothingWaiting')}
              </Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

export function QueueTilesSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View style={styles.grid}>
        {QUEUES.map(({ name }) => (
          <View key={name} style={styles.tile}>
            <Skeleton height={TILE_HEIGHT} borderRadius={radius.card} />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: TILE_HEIGHT,
    gap: spacing.sm,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: typography.display.lineHeight,
  },
});
