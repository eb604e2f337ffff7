import {
  useFindAffectedAppointments,
  useSaveAvailability,
} from '../../services/api/availability';
import type { Schemas } from '../../services/api/types';

type AvailabilityRequest = Schemas['AvailabilityRequest'];

export interface AvailabilityChange {
  /** Saves `request`, unless it leaves booked appointments outside the doctor's hours. */
  requestSave: (request: AvailabilityRequest) => void;
  /** The appointments that hold the save back until `confirmSave`. */
  affectedAppointments: Schemas['Appointment'][];
  confirmSave: () => void;
  /** Drops an unconfirmed request and the last error. */
  reset: () => void;
  isPending: boolean;
  error: Error | null;
}

export function useAvailabilityChange(onSaved: () => void): AvailabilityChange {
  const findAffected = useFindAffectedAppointments();
  const saveAvailability = useSaveAvailability();

  const reset = (): void => {
    findAffected.reset();
    saveAvailability.reset();
  };
  const saveRequest = (request: AvailabilityRequest): void =>
    saveAvailability.mutate(request, {
      onSuccess: () => {
        findAffected.reset();
        onSaved();
      },
    });

  return {
    requestSave: request => {
      saveAvailability.reset();
      findAffected.mutate(request, {
        onSuccess: appointments => {
          if (appointments.length === 0) {
            saveRequest(request);
          }
        },
      });
    },
    affectedAppointments: findAffected.data ?? [],
    confirmSave: () => {
      if (findAffected.variables) {
        saveRequest(findAffected.variables);
      }
    },
    reset,
    isPending: findAffected.isPending || saveAvailability.isPending,
    error: findAffected.error ?? saveAvailability.error,
  };
}
