export type Permission = 'camera' | 'microphone' | 'notifications';

/**
 * `requestable`: a request shows the system prompt. `blocked`: only the system
 * settings can grant it. Android reports `blocked` from a request, never from a check.
 */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface PermissionService {
  checkPermission(permission: Permission): Promise<PermissionStatus>;
  /** Resolves to any status other than `granted` if the user refuses. */
  requestPermission(permission: Permission): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
