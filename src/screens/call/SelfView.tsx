import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../contexts/ServicesContext';
import type { CameraState } from '../../services/call/types';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

const SCREEN_WIDTH_FRACTION = 0.25;

interface SelfViewProps {
  camera: CameraState;
  onFlip: () => void;
}

/** The user's own video in a corner. A tap flips the camera. */
export function SelfView({ camera, onFlip }: SelfViewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('call');
  const { VideoView } = useServices().call;
  const { width } = useWindowDimensions();
  return (
    <Touchable
      aria-label={t('controls.flipCamera')}
      onPress={() => onFlip()}
      style={[styles.frame, { width: width * SCREEN_WIDTH_FRACTION }]}
    >
      {camera.status === 'open' && (
        <VideoView
          isOverlay
          stream={camera.stream}
          isMirrored={camera.facing === 'front'}
        />
      )}
      <View style={styles.flipIcon}>
        <Icon name="camera-reverse" size={16} color="onCall" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    top: -spacing.md,
    end: spacing.lg,
    aspectRatio: 3 / 4,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    overflow: 'hidden',
    backgroundColor: colors.callSurface,
  },
  flipIcon: {
    position: 'absolute',
    bottom: spacing.xs,
    end: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
