import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAuthenticatedImage } from '../services/api/images';
import { createThemedStyles } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import { Icon } from './Icon';
import { ImageViewer } from './ImageViewer';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface AuthenticatedImageProps {
  /** The API path that serves the image. */
  path: string | null;
  /** Changes when `path` serves another image. */
  version?: string;
  /** A just-picked file, shown instead of fetching `path`. */
  localUri?: string;
  /** The accessibility label. */
  label: string;
  resizeMode?: 'cover' | 'contain';
  /** Must give the image a size. */
  style?: StyleProp<ViewStyle>;
}

/**
 * A private image that opens the zoomable viewer on a press. It renders from a data URI, so the
 * platform's image loader writes nothing to its disk cache.
 */
export function AuthenticatedImage({
  path,
  version,
  localUri,
  label,
  resizeMode = 'cover',
  style,
}: AuthenticatedImageProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const query = useAuthenticatedImage(localUri ? null : path, version);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const uri = localUri ?? query.data;

  if (uri) {
    return (
      <>
        <Touchable
          aria-label={label}
          accessibilityHint={t('image.zoomHint')}
          onPress={() => setIsViewerOpen(true)}
          style={[styles.frame, style]}
        >
          <Image
            source={{ uri }}
            resizeMode={resizeMode}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.zoomMark}>
            <Icon name="expand-outline" size={16} color="onCall" />
          </View>
        </Touchable>
        {isViewerOpen && (
          <ImageViewer
            uri={uri}
            label={label}
            onClose={() => setIsViewerOpen(false)}
          />
        )}
      </>
    );
  }
  if (query.isError) {
    return (
      <Touchable
        onPress={() => void query.refetch()}
        style={[styles.frame, style]}
      >
        <Icon name="refresh" size={24} />
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          style={styles.message}
        >
          {t('image.loadFailed')}
        </Text>
      </Touchable>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.frame, style]}
    >
      <Icon name="image-outline" size={32} color="accent" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  zoomMark: {
    position: 'absolute',
    end: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.scrim,
  },
  message: { padding: spacing.sm },
}));
