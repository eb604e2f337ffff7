import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { DoctorSummary } from '../../components/DoctorSummary';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import type { SlotSelection } from '../../routes/types';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../styles/tokens';
import { SlotGrid } from './SlotGrid';

interface DoctorCardProps {
  doctor: Schemas['DoctorListItem'];
  /** The Cairo date as YYYY-MM-DD. */
  today: string;
  canBook: boolean;
  onBook: (selection: SlotSelection) => void;
}

export const DoctorCard = memo(function DoctorCard({
  doctor,
  today,
  canBook,
  onBook,
}: DoctorCardProps): ReactElement {
  const { t } = useTranslation('doctors');
  const { formatDay, formatMoney } = useFormatters();
  const navigation = useNavigation();
  const firstSlot = doctor.next_slots[0];

  return (
    <Card>
      <Touchable
        onPress={() =>
          navigation.navigate('DoctorDetail', { doctorId: doctor.id })
        }
        style={styles.summary}
      >
        <DoctorSummary
          doctor={doctor}
          detail={t('card.experience', { count: doctor.years_experience })}
          trailing={
            <Text variant="heading" color="primary">
              {formatMoney(doctor.fee_egp)}
            </Text>
          }
        />
        <View style={styles.availability}>
          <Icon
            name={firstSlot ? 'videocam-outline' : 'calendar-clear-outline'}
            size={16}
            color={firstSlot ? 'primary' : 'textMuted'}
          />
          <Text
            variant="caption"
            color="textMuted"
            style={styles.availabilityText}
          >
            {firstSlot
              ? t('card.nextAvailable', {
                  day: formatDay(firstSlot.starts_at, today),
                })
              : t('card.noSlots')}
          </Text>
          {firstSlot && (
            <Text variant="captionBold" color="primary">
              {t('card.allTimes')}
            </Text>
          )}
          <Icon name="chevron-forward" size={14} />
        </View>
      </Touchable>
      {firstSlot && (
        <SlotGrid
          slots={doctor.next_slots}
          isDisabled={!canBook}
          onSelect={startsAt => onBook({ doctorId: doctor.id, startsAt })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  availability: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  availabilityText: { flex: 1, marginStart: spacing.xs },
});
