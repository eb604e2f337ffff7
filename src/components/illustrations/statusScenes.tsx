import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Scene } from './subjectScenes';

/** Scenes for the result or state of an action. */
export const statusScenes = {
  success: colors => (
    <G>
      <Path
        d="M88 108l-10 38 18-7 10 9 6-34zM132 108l10 38-18-7-10 9-6-34z"
        fill={colors.accent}
      />
      <Circle
        cx={110}
        cy={74}
        r={46}
        fill={colors.surface}
        stroke={colors.primary}
      />
      <Circle cx={110} cy={74} r={35} fill={colors.primary} />
      <Path
        d="M94 75l11 11 22-24"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={7}
      />
      <Path
        d="M166 44l10-8M52 92l-10 4"
        stroke={colors.warning}
        strokeWidth={4}
      />
      <Path d="M168 92l11 5M58 44l-8-8" stroke={colors.info} strokeWidth={4} />
      <Circle cx={180} cy={68} r={4} fill={colors.success} />
    </G>
  ),
  review: colors => (
    <G>
      <Rect
        x={58}
        y={24}
        width={88}
        height={122}
        rx={12}
        fill={colors.surface}
        stroke={colors.primary}
      />
      <Rect x={72} y={40} width={26} height={26} rx={7} fill={colors.accent} />
      <Path
        d="M108 47h24M108 59h16M74 84h48M74 98h40M74 112h44"
        stroke={colors.divider}
        strokeWidth={5}
      />
      <Path
        d="M136 78h40c0 20-12 26-16 33 4 7 16 13 16 33h-40c0-20 12-26 16-33-4-7-16-13-16-33z"
        fill={colors.warningTint}
        stroke={colors.warning}
      />
      <Path d="M146 93h20l-10 12zM143 141l13-15 13 15z" fill={colors.warning} />
      <Path d="M132 77h48M132 144h48" stroke={colors.warning} strokeWidth={5} />
    </G>
  ),
  privacy: colors => (
    <G>
      <Path
        d="M110 18c16 11 32 15 48 16 3 54-12 92-48 112-36-20-51-58-48-112 16-1 32-5 48-16z"
        fill={colors.surface}
        stroke={colors.primary}
      />
      <Path
        d="M110 31c12 7 24 11 37 13 0 42-11 70-37 88z"
        fill={colors.accent}
        opacity={0.25}
      />
      <Path
        d="M98 74v-9a12 12 0 0 1 24 0v9"
        fill="none"
        stroke={colors.primary}
        strokeWidth={5}
      />
      <Rect x={89} y={72} width={42} height={33} rx={8} fill={colors.primary} />
      <Path d="M110 84v9" stroke={colors.onPrimary} strokeWidth={5} />
    </G>
  ),
  offline: colors => (
    <G>
      <Path
        d="M110 100v12c0 14-22 6-22 20 0 8 8 12 20 12"
        fill="none"
        stroke={colors.primary}
        strokeDasharray="1 7"
      />
      <Path
        d="M74 100a24 24 0 0 1-2-48 38 38 0 0 1 72-4 26 26 0 0 1 4 52z"
        fill={colors.surface}
        stroke={colors.primary}
      />
      <Path
        d="M86 64a34 34 0 0 1 48 0M96 75a20 20 0 0 1 28 0"
        fill="none"
        stroke={colors.accent}
        strokeWidth={5}
      />
      <Circle cx={110} cy={86} r={4} fill={colors.accent} />
      <Circle
        cx={156}
        cy={104}
        r={20}
        fill={colors.warningTint}
        stroke={colors.warning}
      />
      <Path
        d="M149 97l14 14M163 97l-14 14"
        stroke={colors.warning}
        strokeWidth={4}
      />
    </G>
  ),
  error: colors => (
    <G>
      <Rect
        x={68}
        y={20}
        width={80}
        height={126}
        rx={14}
        fill={colors.surface}
        stroke={colors.primary}
      />
      <Path d="M99 30h18M98 134h20" stroke={colors.divider} />
      <Path
        d="M95 86v4M121 86v4M98 110q10-9 20 0"
        fill="none"
        stroke={colors.primary}
        strokeWidth={4}
      />
      <G transform="rotate(-24 100 56)">
        <Rect
          x={72}
          y={46}
          width={56}
          height={20}
          rx={10}
          fill={colors.warningTint}
          stroke={colors.warning}
          strokeWidth={2}
        />
        <Path
          d="M91 46v20M109 46v20M97 53v.1M103 53v.1M97 59v.1M103 59v.1"
          stroke={colors.warning}
          strokeWidth={2}
        />
      </G>
      <Path
        d="M160 100l26 44h-52z"
        fill={colors.dangerTint}
        stroke={colors.danger}
      />
      <Path d="M160 117v11M160 136v.1" stroke={colors.danger} strokeWidth={4} />
    </G>
  ),
} satisfies Record<string, Scene>;
