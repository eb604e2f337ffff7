import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ChipGroup, type ChoiceOption } from '../../components/ChipGroup';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useFormatters } from '../../i18n/useFormatters';
import type { DoctorFilters } from '../../services/api/doctors';
import { LANGUAGES } from '../../utils/languages';

interface FilterSheetProps {
  filters: DoctorFilters;
  onApply: (filters: DoctorFilters) => void;
  onClose: () => void;
}

const FEE_LIMITS_EGP = [200, 300, 400, 500, 750];

/** Edits a copy of `filters` until Apply. It is open while mounted. */
export function FilterSheet({
  filters,
  onApply,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation(['doctors', 'common']);
  const { formatMoney } = useFormatters();
  const [draft, setDraft] = useState(filters);

  function renderFilter<Name extends keyof DoctorFilters>(
    name: Name,
    label: string,
    options: ChoiceOption<DoctorFilters[Name]>[],
  ): ReactElement {
    return (
      <FieldFrame label={label}>
        <ChipGroup
          label={label}
          options={options}
          selectedValues={[draft[name]]}
          onPress={value => setDraft({ ...draft, [name]: value })}
        />
      </FieldFrame>
    );
  }

  return (
    <BottomSheet
      isVisible
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label={t('filters.reset')}
            onPress={() => onApply({})}
          />
          <Button label={t('filters.apply')} onPress={() => onApply(draft)} />
        </ButtonRow>
      }
    >
      {renderFilter('available_today', t('filters.availability'), [
        { value: undefined, label: t('filters.anyDay') },
        { value: true, label: t('filters.availableToday') },
      ])}
      {renderFilter('sex', t('filters.sex'), [
        { value: undefined, label: t('filters.anySex') },
        { value: 'female', label: t('filters.female') },
        { value: 'male', label: t('filters.male') },
      ])}
      {renderFilter('max_fee_egp', t('filters.maxFee'), [
        { value: undefined, label: t('filters.anyFee') },
        ...FEE_LIMITS_EGP.map(value => ({ value, label: formatMoney(value) })),
      ])}
      {renderFilter('language', t('filters.language'), [
        { value: undefined, label: t('filters.anyLanguage') },
        ...LANGUAGES.map(value => ({
          value,
          label: t(`common:languages.${value}`),
        })),
      ])}
    </BottomSheet>
  );
}
