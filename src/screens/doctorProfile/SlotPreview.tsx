import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { QueryState, type QueryResult } from '../../components/QueryState';
import type { Schemas } from '../../services/api/types';
import { SlotPicker, SlotPickerSkeleton } from '../doctors/SlotPicker';

/** The free slots of the next two weeks, as patients see them. */
export function SlotPreview({
  query,
}: {
  query: QueryResult<Schemas['AvailabilityPreview']>;
}): ReactElement {
  const { t } = useTranslation('doctorProfile');
  return (
    <QueryState query={query} skeleton={<SlotPickerSkeleton />}>
      {({ slots }) => (
        <SlotPicker
          slots={slots}
          title={t('preview.slots')}
          empty={<Notice tone="warning" message={t('preview.noSlots')} />}
        />
      )}
    </QueryState>
  );
}
