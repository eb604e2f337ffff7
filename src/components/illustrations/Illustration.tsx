import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { subjectScenes } from './subjectScenes';
import { statusScenes } from './statusScenes';

const scenes = { ...subjectScenes, ...statusScenes };

export type IllustrationName = keyof typeof scenes;

/** Scenes are drawn on this canvas, and stand on the line y = 146. */
const CANVAS = { width: 220, height: 164 };

/** A decorative scene on a shared backdrop, in the colors of the theme. */
export function Illustration({
  name,
  width = CANVAS.width,
}: {
  name: IllustrationName;
  width?: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * CANVAS.height) / CANVAS.width}
        viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
      >
        <Path
          d="M34 62C44 24 88 4 130 10c44 6 72 38 66 78-6 42-44 62-90 60C56 146 23 106 34 62z"
          fill={colors.accent}
          opacity={0.14}
        />
        <Ellipse
          cx={110}
          cy={148}
          rx={76}
          ry={6}
          fill={colors.accent}
          opacity={0.22}
        />
        <G fill={colors.accent}>
          <Path d="M36 146c-16-8-22-24-19-42 15 8 22 24 19 42z" opacity={0.8} />
          <Path d="M38 146c-3-14 2-26 13-33 3 14-2 26-13 33z" opacity={0.45} />
          <Circle cx={202} cy={118} r={4} opacity={0.5} />
          <Circle cx={50} cy={16} r={3} opacity={0.5} />
        </G>
        <G strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M20 42v12M14 48h12M196 18v8M192 22h8"
            stroke={colors.accent}
          />
          {scenes[name](colors)}
        </G>
      </Svg>
    </View>
  );
}
