import * as Sentry from '@sentry/react-native';

import type { CrashReportService } from '../services/device/crashReports';

/**
 * Copies only the fields that locate a fault. An exception's message is left
 * out, because it can quote what a user typed.
 */
function sanitizeEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os },
    user: { id: event.user?.id },
    exception: {
      values: event.exception?.values?.map(
        ({ type, stacktrace, mechanism }) => ({
          type,
          stacktrace,
          mechanism: mechanism && {
            type: mechanism.type,
            handled: mechanism.handled,
          },
        }),
      ),
    },
  };
}

/** Starts Sentry. Without a `dsn`, it stays off and its calls do nothing. */
export function startCrashReports(dsn: string | undefined): CrashReportService {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs record URLs, console output and the text of touched elements.
      maxBreadcrumbs: 0,
      enableNetworkBreadcrumbs: false,
      enableAutoBreadcrumbTracking: false,
      enableAutoSessionTracking: false,
      enableCaptureFailedRequests: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
      beforeSend: sanitizeEvent,
    });
  }

  return {
    setUserId: userId => Sentry.setUser(userId ? { id: userId } : null),
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
