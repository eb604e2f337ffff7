import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toneColors, type Tone } from '../styles/colors';
import { useTheme } from '../styles/theme';
import { radius } from '../styles/tokens';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'primary',
  size = 40,
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
