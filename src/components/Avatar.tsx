import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useAuthenticatedImage } from '../services/api/images';
import { toneColors, type Tone } from '../styles/colors';
import { useTheme } from '../styles/theme';
import { sizes } from '../styles/tokens';
import { getInitials } from '../utils/text';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** Selects the tint, so a person keeps one color on every screen and in both languages. */
  id?: string;
  /** The API path of the photo. The initials show until it has loaded. */
  imagePath?: string;
  /** Changes when `imagePath` serves another photo. */
  imageVersion?: string;
  size?: number;
}

const AVATAR_TONES: Tone[] = ['primary', 'info', 'warning', 'success'];

function selectTone(id: string): Tone {
  const checksum = Array.from(id).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

export function Avatar({
  name,
  id = name,
  imagePath,
  imageVersion,
  size = sizes.avatar,
}: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[selectTone(id)];
  const { data: photoUri } = useAuthenticatedImage(imagePath, imageVersion);
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: colors[background],
        },
      ]}
    >
      {initials ? (
        <Text
          variant="heading"
          color={foreground}
          align="center"
          allowFontScaling={false}
          style={{ fontSize: size / 3, lineHeight: size * 0.6 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person-outline" size={size / 2} color={foreground} />
      )}
      {photoUri ? (
        <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
