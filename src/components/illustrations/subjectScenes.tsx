import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Colors } from '../../styles/colors';

export type Scene = (colors: Colors) => ReactElement;

/** Scenes for empty lists, named after what the list holds. */
export const subjectScenes = {
  doctors: colors => (
    <G>
      <Rect
        x={70}
        y={18}
        width={80}
        height={128}
        rx={14}
        fill={colors.surface}
        stroke={colors.primary}
      />
      <Path d="M101 28h18" stroke={colors.divider} />
      <Path d="M82 114c0-20 11-31 28-31s28 11 28 31z" fill={colors.accent} />
      <Circle
        cx={110}
        cy={62}
        r={16}
        fill={colors.warningTint}
        stroke={colors.primary}
      />
      <Path
        d="M94 60c0-20 32-20 32 0-9 0-16-3-20-8-2 5-6 8-12 8z"
        fill={colors.primary}
      />
      <Path
        d="M101 87v6a9 9 0 0 0 18 0v-6M110 102v5"
        fill="none"
        stroke={colors.surface}
      />
      <Circle cx={98} cy={130} r={6} fill={colors.divider} />
      <Circle cx={122} cy={130} r={6} fill={colors.primary} />
      <Path
        d="M150 40h28a10 10 0 0 1 10 10v14a10 10 0 0 1-10 10h-18l-10 9v-9a10 10 0 0 1-10-10V50a10 10 0 0 1 10-10z"
        fill={colors.primary}
      />
      <Path
        d="M148 58h7l4-9 7 17 4-8h10"
        fill="none"
        stroke={colors.onPrimary}
      />
    </G>
  ),
  search: colors => (
    <G>
      {[30, 68, 106].map(y => (
        <G key={y}>
          <Rect
            x={54}
            y={y}
            width={104}
            height={32}
            rx={8}
            fill={colors.surface}
            stroke={colors.divider}
          />
          <Rect
            x={61}
            y={y + 7}
            width={18}
            height={18}
            rx={5}
            fill={colors.accent}
            opacity={0.5}
          />
          <Path
            d={`M88 ${y + 12}h50M88 ${y + 21}h30`}
            stroke={colors.divider}
          />
        </G>
      ))}
      <Path d="M165 110l22 26" stroke={colors.primary} strokeWidth={10} />
      <Circle
        cx={144}
        cy={86}
        r={29}
        fill={colors.primaryTint}
        stroke={colors.primary}
        strokeWidth={6}
      />
      <Path d="M127 84a18 18 0 0 1 15-15" fill="none" stroke={colors.accent} />
    </G>
  ),
  calendar: colors => (
    <G>
      <Rect
        x={56}
        y={34}
        width={108}
        height={112}
        rx={12}
        fill={colors.surface}
        stroke={colors.primary}
      />
      <Path
        d="M56 62V46a12 12 0 0 1 12-12h84a12 12 0 0 1 12 12v16z"
        fill={colors.primary}
      />
      <Path d="M82 25v18M138 25v18" stroke={colors.accent} strokeWidth={7} />
      {[74, 96, 118].flatMap(y =>
        [69, 91, 113, 135].map(x => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={16}
            height={15}
            rx={4}
            fill={colors.divider}
          />
        )),
      )}
      <Rect x={91} y={96} width={16} height={15} rx={4} fill={colors.accent} />
      <Circle
        cx={162}
        cy={121}
        r={24}
        fill={colors.warningTint}
        stroke={colors.warning}
      />
      <Path d="M162 108v14l9 6" fill="none" stroke={colors.warning} />
    </G>
  ),
  messages: colors => (
    <G>
      <Path
        d="M58 28h72a14 14 0 0 1 14 14v32a14 14 0 0 1-14 14H76l-18 15V88a14 14 0 0 1-14-14V42a14 14 0 0 1 14-14z"
        fill={colors.surface}
        stroke={colors.primary}
      />
      <Path
        d="M62 48h62M62 60h44M62 72h24"
        stroke={colors.divider}
        strokeWidth={5}
      />
      <Path
        d="M112 74h56a14 14 0 0 1 14 14v26a14 14 0 0 1-14 14v15l-18-15h-38a14 14 0 0 1-14-14V88a14 14 0 0 1 14-14z"
        fill={colors.primary}
      />
      <Path
        d="M112 102h14l7-15 12 29 7-14h16"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={4}
      />
    </G>
  ),
  record: colors => (
    <G>
      <Rect
        x={64}
        y={26}
        width={90}
        height={120}
        rx={12}
        fill={colors.surface}
        stroke={colors.primary}
      />
      <Rect x={90} y={17} width={38} height={18} rx={7} fill={colors.primary} />
      <Path
        d="M78 66h16l7-15 12 28 7-13h20"
        fill="none"
        stroke={colors.accent}
        strokeWidth={4}
      />
      <Path d="M80 94h58M80 106h40" stroke={colors.divider} strokeWidth={5} />
      <Path
        d="M80 131c8-16 10-10 8-2 6-9 8 4 14-1s8 3 14 0"
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
      />
      <G transform="rotate(-40 164 118)">
        <Rect
          x={138}
          y={107}
          width={52}
          height={22}
          rx={11}
          fill={colors.warningTint}
          stroke={colors.warning}
        />
        <Path d="M164 107h15a11 11 0 0 1 0 22h-15z" fill={colors.warning} />
      </G>
    </G>
  ),
  notifications: colors => (
    <G>
      <Circle cx={110} cy={128} r={13} fill={colors.primary} />
      <Circle cx={110} cy={28} r={7} fill={colors.primary} />
      <Path
        d="M110 32c24 0 36 18 36 42 0 24 6 30 14 40 3 5 0 10-5 10H65c-5 0-8-5-5-10 8-10 14-16 14-40 0-24 12-42 36-42z"
        fill={colors.surface}
        stroke={colors.primary}
      />
      <Path
        d="M92 76q6 6 12 0M116 76q6 6 12 0M103 92q7 6 14 0"
        fill="none"
        stroke={colors.primary}
      />
      <Path d="M74 112h72" stroke={colors.accent} strokeWidth={5} />
      <Path
        d="M156 54h10l-10 12h10M170 34h14l-14 16h14"
        fill="none"
        stroke={colors.warning}
      />
    </G>
  ),
  payment: colors => (
    <G>
      <Path
        d="M66 30a10 10 0 0 1 10-10h62a10 10 0 0 1 10 10v116l-14-9-13 9-14-9-14 9-13-9-14 9z"
        fill={colors.surface}
        stroke={colors.primary}
      />
      <Rect x={80} y={36} width={54} height={22} rx={6} fill={colors.primary} />
      <Path d="M92 47h30" stroke={colors.onPrimary} />
      <Path
        d="M82 74h50M82 88h34M82 102h42"
        stroke={colors.divider}
        strokeWidth={5}
      />
      <Path d="M82 119h20" stroke={colors.accent} strokeWidth={5} />
      {[132, 120, 108].map(y => (
        <Rect
          key={y}
          x={y === 120 ? 142 : 138}
          y={y}
          width={44}
          height={12}
          rx={6}
          fill={colors.warningTint}
          stroke={colors.warning}
        />
      ))}
    </G>
  ),
} satisfies Record<string, Scene>;
