import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  Modal,
  StatusBar,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDirection } from '../i18n/locale';
import { createThemedStyles } from '../styles/theme';
import { spacing } from '../styles/tokens';
import {
  INITIAL_ZOOM,
  MAX_ZOOM_SCALE,
  panZoom,
  scaleZoom,
} from '../utils/zoom';
import { IconButton } from './IconButton';

interface ImageViewerProps {
  uri: string;
  /** The accessibility label. */
  label: string;
  onClose: () => void;
}

const ZOOM_STEP_FACTOR = 2;

/** A full-screen image with pinch, pan, double tap and zoom buttons. It is open while mounted. */
export function ImageViewer({
  uri,
  label,
  onClose,
}: ImageViewerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  const viewport = useWindowDimensions();
  const [zoom, setZoom] = useState(INITIAL_ZOOM);

  const scaleImage = (factor: number): void =>
    setZoom(current => scaleZoom(current, factor, viewport));
  const gesture = useSimultaneousGestures(
    usePinchGesture({ onUpdate: ({ scaleChange }) => scaleImage(scaleChange) }),
    usePanGesture({
      averageTouches: true,
      onUpdate: ({ changeX, changeY }) =>
        setZoom(current => panZoom(current, changeX, changeY, viewport)),
    }),
    useTapGesture({
      numberOfTaps: 2,
      onActivate: () =>
        scaleImage(zoom.scale > 1 ? 1 / zoom.scale : ZOOM_STEP_FACTOR),
    }),
  );
  const transform = [
    { translateX: zoom.translateX },
    { translateY: zoom.translateY },
    { scale: zoom.scale },
  ];
  const buttonColors = {
    color: 'onCall',
    backgroundColor: 'callControl',
  } as const;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* A modal is a separate native root, which the app's gesture root does not cover on Android. */}
      <GestureHandlerRootView style={[styles.viewer, { direction }]}>
        <GestureDetector gesture={gesture}>
          <View style={styles.fill}>
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              resizeMode="contain"
              style={[styles.fill, { transform }]}
            />
          </View>
        </GestureDetector>
        <View style={[styles.toolbar, { top: insets.top + spacing.sm }]}>
          <IconButton
            {...buttonColors}
            icon="close"
            label={t('actions.close')}
            onPress={onClose}
            style={styles.closeButton}
          />
          <IconButton
            {...buttonColors}
            icon="remove"
            label={t('image.zoomOut')}
            isDisabled={zoom.scale <= 1}
            onPress={() => scaleImage(1 / ZOOM_STEP_FACTOR)}
          />
          <IconButton
            {...buttonColors}
            icon="add"
            label={t('image.zoomIn')}
            isDisabled={zoom.scale >= MAX_ZOOM_SCALE}
            onPress={() => scaleImage(ZOOM_STEP_FACTOR)}
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.callBackground,
  },
  fill: { flex: 1 },
  toolbar: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  closeButton: { marginEnd: 'auto' },
}));
