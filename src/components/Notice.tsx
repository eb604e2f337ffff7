import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toneColors, type Tone } from '../styles/colors';
import { useTheme } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIosAnnouncement } from './useIosAnnouncement';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

const toneIcons: Record<Tone, IconName> = {
  primary: 'information-circle-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  useIosAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live={tone === 'danger' ? 'polite' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? toneIcons[tone]} color={foreground} />
      <View style={styles.lines}>
        {title ? (
          <Text variant="labelBold" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? 'bodySmall' : 'label'} color={foreground}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text
              variant="labelBold"
              color={foreground}
              style={styles.actionLabel}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  lines: { flex: 1 },
  action: {
    justifyContent: 'center',
    marginBottom: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
