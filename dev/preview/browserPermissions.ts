import type {
  Permission,
  PermissionService,
  PermissionStatus,
} from '../../src/services/device/permissions';

export interface BrowserPermissions extends PermissionService {
  /** Overrides the browser's status. A request grants a `requestable` one. */
  setStatus(permission: Permission, status: PermissionStatus): void;
}

type MediaPermission = Exclude<Permission, 'notifications'>;

const STATUS_BY_BROWSER_STATE: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'requestable',
  denied: 'blocked',
};

async function checkMediaPermission(
  name: MediaPermission,
): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name });
  return STATUS_BY_BROWSER_STATE[state];
}

async function requestMediaPermission(
  permission: MediaPermission,
): Promise<PermissionStatus> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(
      permission === 'camera' ? { video: true } : { audio: true },
    );
    stream.getTracks().forEach(track => track.stop());
    return 'granted';
  } catch (error) {
    const isDenied =
      error instanceof DOMException && error.name === 'NotAllowedError';
    return isDenied ? 'blocked' : 'unavailable';
  }
}

export function createBrowserPermissions(): BrowserPermissions {
  const overrides = new Map<Permission, PermissionStatus>();

  return {
    async checkPermission(permission) {
      // The preview keeps notifications in memory, which needs no permission.
      return (
        overrides.get(permission) ??
        (permission === 'notifications'
          ? 'granted'
          : checkMediaPermission(permission))
      );
    },
    async requestPermission(permission) {
      const status =
        overrides.get(permission) ??
        (permission === 'notifications'
          ? 'granted'
          : await requestMediaPermission(permission));
      const result = status === 'requestable' ? 'granted' : status;
      // A browser may grant a single request and still report `prompt`.
      if (result === 'granted') {
        overrides.set(permission, result);
      }
      return result;
    },
    async openSettings() {
      window.alert('On a phone, this opens the system settings.');
    },
    setStatus: (permission, status) => overrides.set(permission, status),
  };
}
