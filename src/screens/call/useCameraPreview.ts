import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { CameraFacing, CameraState } from '../../services/call/types';
import { useIsInBackground } from './useIsInBackground';

const CLOSED: CameraState = { status: 'closed' };

/** Keeps the camera open while the screen is visible. A null `facing` closes it. */
export function useCameraPreview(facing: CameraFacing | null): CameraState {
  const { call } = useServices();
  const [state, setState] = useState(CLOSED);
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  const isVisible = isFocused && !isInBackground;

  useEffect(() => {
    if (!facing || !isVisible) {
      return undefined;
    }
    const releaseCamera = call.openCamera(facing, setState);
    return () => {
      releaseCamera();
      setState(CLOSED);
    };
  }, [call, facing, isVisible]);

  return state;
}
