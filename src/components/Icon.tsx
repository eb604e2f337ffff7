import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDirection } from '../i18n/locale';
import type { ColorName } from '../styles/colors';
import { useTheme } from '../styles/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Icons that point along the reading direction. Ticks, clocks and cameras keep their shape. */
const DIRECTIONAL_ICON =
  /^(chevron-(back|forward)|arrow-(back|forward|undo|redo)|send|log-(in|out)|enter|exit)/;

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({
  name,
  size = 20,
  color = 'primary',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICON.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
