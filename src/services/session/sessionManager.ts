import { createObservable, type Observable } from '../../utils/observable';
import { DAY_MS } from '../../utils/time';
import { isApiError } from '../api/apiError';
import type { ServerConnection } from '../api/connection';
import type { IdentityProvider } from '../device/identity';
import type { Services } from '../services';
import { createActiveSession, type ActiveSession } from './activeSession';
import { establishSession } from './establishSession';
import {
  deleteStoredSession,
  readStoredSession,
  type StoredSession,
} from './storedSession';
import { wipeUserStorage } from './userStorage';

/**
 * A deletion can take effect although its request fails. A 401 within this time of the failure
 * shows that it did, because a session expires only after 30 idle days.
 */
const FAILED_DELETION_WINDOW_MS = DAY_MS;

type SignOutReason = 'user_request' | 'session_expired' | 'account_deleted';

export type SessionState =
  | { status: 'loading' }
  /** Secure storage cannot be read, so it is unknown whether anyone is signed in. */
  | { status: 'unreadable' }
  | { status: 'signed_out'; reason?: SignOutReason }
  | { status: 'signed_in'; session: ActiveSession };

export interface SessionManager {
  state: Observable<SessionState>;
  /** Reads the stored session. Call it at launch, and again while the state is `unreadable`. */
  restore: () => Promise<void>;
  /** Resolves without a change of state if the user cancels the provider's dialog. */
  signIn: (provider: IdentityProvider) => Promise<void>;
  /** Deletes everything that the device holds about the user. It works offline. */
  signOut: () => Promise<void>;
  /** Deletes the account on the server, then signs out. A rejection leaves the user signed in. */
  deleteAccount: (session: ActiveSession) => Promise<void>;
}

export function createSessionManager(
  services: Services,
  connection: ServerConnection,
): SessionManager {
  const state = createObservable<SessionState>({ status: 'loading' });
  let lastDeletion = Promise.resolve();
  let deletionFailedAt: number | null = null;

  function activateSession(storedSession: StoredSession): void {
    const session = createActiveSession({
      services,
      connection,
      storedSession,
      onUnauthorized: () => void handleUnauthorized(),
    });
    deletionFailedAt = null;
    services.crashReports.setUserId(storedSession.user.id);
    state.setValue({ status: 'signed_in', session });
  }

  async function restore(): Promise<void> {
    let storedSession: StoredSession | null;
    try {
      storedSession = await readStoredSession(services.secureStorage);
    } catch {
      state.setValue({ status: 'unreadable' });
      return;
    }
    if (storedSession === null) {
      state.setValue({ status: 'signed_out' });
    } else {
      activateSession(storedSession);
    }
  }

  async function signIn(provider: IdentityProvider): Promise<void> {
    const credential = await services.identity.signIn(provider);
    if (credential !== null) {
      activateSession(await establishSession(services, credential));
    }
  }

  function deleteAccount(session: ActiveSession): Promise<void> {
    lastDeletion = session.api.delete('/me').then(
      () => endSession('account_deleted'),
      (error: unknown) => {
        if (!isApiError(error, 'unauthenticated')) {
          deletionFailedAt = connection.clock.getNow();
        }
        throw error;
      },
    );
    return lastDeletion;
  }

  async function handleUnauthorized(): Promise<void> {
    // A deletion ends the session before it is answered, so another request's 401 can arrive first.
    await lastDeletion.catch(() => undefined);
    const isAccountDeleted =
      deletionFailedAt !== null &&
      connection.clock.getNow() - deletionFailedAt < FAILED_DELETION_WINDOW_MS;
    await endSession(isAccountDeleted ? 'account_deleted' : 'session_expired');
  }

  async function endSession(reason: SignOutReason): Promise<void> {
    const previousState = state.getValue();
    if (
      previousState.status === 'loading' ||
      previousState.status === 'signed_out'
    ) {
      return;
    }
    state.setValue({ status: 'loading' });
    if (previousState.status === 'signed_in') {
      if (reason === 'user_request') {
        // Offline this fails, and the server ends the discarded session after 30 idle days.
        previousState.session.revoke().catch(() => undefined);
      }
      await previousState.session.close();
    }
    await wipeDevice(services);
    state.setValue({ status: 'signed_out', reason });
  }

  return {
    state,
    restore,
    signIn,
    signOut: () => endSession('user_request'),
    deleteAccount,
  };
}

/** Runs every step even if another fails. */
async function wipeDevice(services: Services): Promise<void> {
  services.crashReports.setUserId(null);
  const steps = [
    deleteStoredSession(services.secureStorage),
    wipeUserStorage(services.storage),
    services.localNotifications.cancelAllNotifications(),
    services.backgroundFetch.stopBackgroundFetch(),
    services.identity.signOut(),
  ];
  await Promise.all(
    steps.map(step =>
      step.catch((error: unknown) => services.crashReports.reportError(error)),
    ),
  );
}
