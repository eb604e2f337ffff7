import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  type Permission as LibraryPermission,
  type PermissionStatus as LibraryStatus,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';

import type {
  PermissionService,
  PermissionStatus,
} from '../services/device/permissions';

const STATUS_BY_LIBRARY_STATUS: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

function getLibraryPermission(
  permission: 'camera' | 'microphone',
): LibraryPermission {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return permission === 'camera' ? IOS.CAMERA : IOS.MICROPHONE;
  }
  return permission === 'camera' ? ANDROID.CAMERA : ANDROID.RECORD_AUDIO;
}

export const nativePermissions: PermissionService = {
  async checkPermission(permission) {
    const status =
      permission === 'notifications'
        ? (await checkNotifications()).status
        : await check(getLibraryPermission(permission));
    return STATUS_BY_LIBRARY_STATUS[status];
  },
  async requestPermission(permission) {
    const status =
      permission === 'notifications'
        ? (await requestNotifications(['alert', 'badge', 'sound'])).status
        : await request(getLibraryPermission(permission));
    return STATUS_BY_LIBRARY_STATUS[status];
  },
  openSettings: () => openSettings(),
};
