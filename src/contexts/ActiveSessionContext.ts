import type { ActiveSession } from '../services/session/activeSession';
import { createRequiredContext } from './createRequiredContext';

/** Provided only while signed in. Screens use `useApi`, `useSocket` and `useUserStorage`. */
export const [ActiveSessionContext, useActiveSession] =
  createRequiredContext<ActiveSession>('ActiveSessionContext');
