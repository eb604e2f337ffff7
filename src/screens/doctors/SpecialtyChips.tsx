import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { useFormatters } from '../../i18n/useFormatters';
import { useSpecialties } from '../../services/api/specialties';
import { spacing } from '../../styles/tokens';

interface SpecialtyChipsProps {
  selectedId: number | undefined;
  onSelect: (specialtyId: number | undefined) => void;
}

const iconsBySlug: Record<string, IconName> = {
  'general-practice': 'medkit-outline',
  'internal-medicine': 'thermometer-outline',
  cardiology: 'heart-outline',
  dermatology: 'hand-left-outline',
  psychiatry: 'happy-outline',
  nutrition: 'nutrition-outline',
  'obstetrics-gynecology': 'female-outline',
  neurology: 'pulse-outline',
  orthopedics: 'body-outline',
  ent: 'ear-outline',
  gastroenterology: 'restaurant-outline',
  endocrinology: 'flask-outline',
  pulmonology: 'leaf-outline',
  ophthalmology: 'eye-outline',
  urology: 'water-outline',
  nephrology: 'beaker-outline',
  rheumatology: 'bandage-outline',
  oncology: 'ribbon-outline',
  'general-surgery': 'cut-outline',
  'physical-medicine': 'walk-outline',
};

export function SpecialtyChips({
  selectedId,
  onSelect,
}: SpecialtyChipsProps): ReactElement {
  const { t } = useTranslation('doctors');
  const { selectLocalized } = useFormatters();
  const { data: specialties = [] } = useSpecialties();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('list.specialties')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Chip
        label={t('list.allSpecialties')}
        isSelected={selectedId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {specialties.map(specialty => (
        <Chip
          key={specialty.id}
          label={selectLocalized(specialty.name_ar, specialty.name_en)}
          icon={iconsBySlug[specialty.slug] ?? 'medical-outline'}
          isSelected={specialty.id === selectedId}
          onPress={() => onSelect(specialty.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
