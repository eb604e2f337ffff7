import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../contexts/ApiContext';
import { cursorPaging, flattenPages } from './paging';
import { queryKeys, useInvalidate } from './queryKeys';
import type { Schemas } from './types';

type Outcome = Schemas['Outcome'];
type OutcomeList = Schemas['OutcomeList'];
type PagedOutcomes = UseInfiniteQueryResult<Outcome[]>;

const recordKey = [...queryKeys.outcomes, 'record'];

function getVisitKey(appointmentId: string): QueryKey {
  return [...queryKeys.outcomes, 'visit', appointmentId];
}

/** One scope runs a visit's writes in order, so an earlier text cannot replace a later one. */
function getDraftScope(appointmentId: string): { id: string } {
  return { id: `outcome-draft-${appointmentId}` };
}

/** The signed-in patient's signed outcomes, newest first. */
export function useRecord(): PagedOutcomes {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPaging,
    select: flattenPages<Outcome>,
    queryKey: recordKey,
    queryFn: ({ pageParam }) =>
      api.get('/outcomes', { query: { cursor: pageParam } }),
    meta: { persist: true },
  });
}

/**
 * A patient's record as their doctor reads it. It fails with `record_not_shared` without a grant,
 * and is never kept after its screen closes, because the patient can revoke access.
 */
export function useSharedRecord(patientId: string): PagedOutcomes {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPaging,
    select: flattenPages<Outcome>,
    queryKey: [...queryKeys.outcomes, 'shared', patientId],
    queryFn: ({ pageParam }) =>
      api.get('/outcomes', {
        query: { patient_id: patientId, cursor: pageParam },
      }),
    gcTime: 0,
    meta: { isRevocable: true },
  });
}

/** Starts from the patient's cached record, so a listed outcome opens offline. */
export function useOutcome(outcomeId: string): UseQueryResult<Outcome> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...queryKeys.outcomes, 'detail', outcomeId],
    queryFn: () => api.get('/outcomes/{id}', { path: { id: outcomeId } }),
    initialData: () =>
      flattenPages(
        queryClient.getQueryData<InfiniteData<OutcomeList>>(recordKey),
      ).find(outcome => outcome.id === outcomeId),
    gcTime: 0,
    meta: { isRevocable: true },
  });
}

/** A draft as the server holds it, which is the text that signing locks. */
export function useOutcomePreview(outcomeId: string): UseQueryResult<Outcome> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.outcomes, 'preview', outcomeId],
    queryFn: () => api.get('/outcomes/{id}', { path: { id: outcomeId } }),
    gcTime: 0,
  });
}

interface VisitOutcomes {
  draft?: Outcome;
  /** The signed outcome that no correction has superseded. */
  signed?: Outcome;
}

function selectVisitOutcomes(outcomes: Outcome[]): VisitOutcomes {
  return {
    draft: outcomes.find(outcome => outcome.status === 'draft'),
    signed: outcomes.find(
      outcome =>
        outcome.status === 'signed' &&
        outcome.superseded_by_outcome_id === undefined,
    ),
  };
}

/** What the signed-in doctor has written for one visit. */
export function useVisitOutcomes(
  appointmentId: string,
): UseQueryResult<VisitOutcomes> {
  const api = useApi();
  return useQuery({
    queryKey: getVisitKey(appointmentId),
    queryFn: async () => {
      const list = await api.get('/appointments/{id}/outcomes', {
        path: { id: appointmentId },
      });
      return selectVisitOutcomes(list.items);
    },
    meta: { persist: true },
  });
}

export function useSaveOutcomeDraft(
  appointmentId: string,
): UseMutationResult<Outcome, Error, Schemas['OutcomeRequest']> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    scope: getDraftScope(appointmentId),
    mutationFn: body =>
      api.post('/appointments/{id}/outcomes', {
        path: { id: appointmentId },
        body,
      }),
    onSuccess: async draft => {
      const queryKey = getVisitKey(appointmentId);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<VisitOutcomes>(queryKey, outcomes => ({
        ...outcomes,
        draft,
      }));
    },
  });
}

export function useDiscardOutcomeDraft(
  appointmentId: string,
): UseMutationResult<undefined, Error, string> {
  const api = useApi();
  const invalidate = useInvalidate();
  return useMutation({
    scope: getDraftScope(appointmentId),
    mutationFn: id => api.delete('/outcomes/{id}', { path: { id } }),
    onSuccess: () => invalidate('outcomes'),
  });
}

/** Signs exactly the given version of a draft. It fails with `stale_state` after a later save. */
export function useSignOutcome(): UseMutationResult<Outcome, Error, Outcome> {
  const api = useApi();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: ({ id, updated_at }) =>
      api.post('/outcomes/{id}/sign', { path: { id }, query: { updated_at } }),
    onSuccess: () => invalidate('outcomes', 'appointments'),
  });
}
