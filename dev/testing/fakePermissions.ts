import type {
  Permission,
  PermissionService,
  PermissionStatus,
} from '../../src/services/device/permissions';

export interface FakePermissions extends jest.Mocked<PermissionService> {
  /** Each permission starts as `granted`. A request grants a `requestable` one. */
  setStatus(permission: Permission, status: PermissionStatus): void;
}

export function createFakePermissions(): FakePermissions {
  const statuses: Record<Permission, PermissionStatus> = {
    camera: 'granted',
    microphone: 'granted',
    notifications: 'granted',
  };

  return {
    checkPermission: jest.fn(async permission => statuses[permission]),
    requestPermission: jest.fn(async permission => {
      if (statuses[permission] === 'requestable') {
        statuses[permission] = 'granted';
      }
      return statuses[permission];
    }),
    openSettings: jest.fn(async () => {}),
    setStatus(permission, status) {
      statuses[permission] = status;
    },
  };
}
