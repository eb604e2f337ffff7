import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useOnForeground } from '../../contexts/useOnForeground';
import type { PermissionStatus } from '../../services/device/permissions';

export interface MediaPermissions {
  camera: PermissionStatus;
  microphone: PermissionStatus;
}

export function isDenied(status: PermissionStatus | undefined): boolean {
  return status === 'blocked' || status === 'requestable';
}

/**
 * Asks for the microphone and the camera, and checks both again when the user returns from the
 * system settings. Null while the prompts are open.
 */
export function useMediaPermissions(): MediaPermissions | null {
  const { call, permissions } = useServices();
  const [statuses, setStatuses] = useState<MediaPermissions | null>(null);

  useEffect(() => {
    void readStatuses(name => permissions.requestPermission(name))
      .then(setStatuses)
      .then(() => call.requestHeadsetAccess());
  }, [call, permissions]);

  useOnForeground(() => {
    // Closing a system prompt also brings the app to the foreground.
    if (statuses) {
      void readStatuses(name => permissions.checkPermission(name)).then(
        setStatuses,
      );
    }
  });

  return statuses;
}

/** One after the other, because the system shows one prompt at a time. */
async function readStatuses(
  readStatus: (name: keyof MediaPermissions) => Promise<PermissionStatus>,
): Promise<MediaPermissions> {
  const microphone = await readStatus('microphone');
  const camera = await readStatus('camera');
  return { camera, microphone };
}
