import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../contexts/ApiContext';
import { cursorPaging, flattenPages } from './paging';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export interface DoctorFilters {
  sex?: Schemas['Sex'];
  max_fee_egp?: number;
  language?: Schemas['Language'];
  available_today?: true;
}

export interface DoctorSearch extends DoctorFilters {
  specialty_id?: number;
  query?: string;
}

export function countFilters(filters: DoctorFilters): number {
  return [
    filters.sex,
    filters.max_fee_egp,
    filters.language,
    filters.available_today,
  ].filter(Boolean).length;
}

/** The list is sorted by next free slot, so a booking between two requests can put a doctor on two pages. */
function selectDistinctDoctors(
  data: InfiniteData<Schemas['DoctorList']>,
): Schemas['DoctorListItem'][] {
  return [
    ...new Map(flattenPages(data).map(doctor => [doctor.id, doctor])).values(),
  ];
}

export function useDoctors(
  search: DoctorSearch,
): UseInfiniteQueryResult<Schemas['DoctorListItem'][]> {
  const api = useApi();
  // Searches and filter combinations are unbounded, so only the specialty lists are kept.
  const isCached = !search.query && countFilters(search) === 0;
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...queryKeys.doctors, 'list', search],
    queryFn: ({ pageParam }) =>
      api.get('/doctors', { query: { ...search, cursor: pageParam } }),
    select: selectDistinctDoctors,
    // Typing keeps the rows in view, but a specialty never shows another specialty's doctors.
    placeholderData: search.query ? keepPreviousData : undefined,
    gcTime: isCached ? Infinity : 0,
    meta: { persist: isCached },
  });
}

export function useDoctor(doctorId: string): UseQueryResult<Schemas['Doctor']> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.doctors, 'detail', doctorId],
    queryFn: () => api.get('/doctors/{id}', { path: { id: doctorId } }),
  });
}

export function useSlots(doctorId: string): UseQueryResult<Schemas['Slot'][]> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.doctors, 'slots', doctorId],
    queryFn: async () =>
      (await api.get('/doctors/{id}/slots', { path: { id: doctorId } })).items,
  });
}
