import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../styles/colors';
import { useTheme } from '../styles/theme';

interface LogoProps {
  size?: number;
  color?: ColorName;
  pulseColor?: ColorName;
}

/** The app's mark: a pulse line in a speech bubble. The default colors suit the teal band. */
export function Logo({
  size = 96,
  color = 'onHeader',
  pulseColor = 'headerBackground',
}: LogoProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Path
          d="M26 2h44a24 24 0 0 1 24 24v30a24 24 0 0 1-24 24H40L20 94V79A24 24 0 0 1 2 56V26A24 24 0 0 1 26 2z"
          fill={colors[color]}
        />
        <Path
          d="M18 43h15l8-18 13 34 8-16h16"
          fill="none"
          stroke={colors[pulseColor]}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
