import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { CameraFacing, CameraState } from '../../services/call/types';

const CLOSED: CameraState = { status: 'closed' };

/** Keeps the camera open while mounted. A null `facing` closes it. */
export function useCameraPreview(facing: CameraFacing | null): CameraState {
  const { call } = useServices();
  const [state, setState] = useState(CLOSED);

  useEffect(() => {
    if (!facing) {
      return undefined;
    }
    const releaseCamera = call.openCamera(facing, setState);
    return () => {
      releaseCamera();
      setState(CLOSED);
    };
  }, [call, facing]);

  return state;
}
