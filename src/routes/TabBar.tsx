import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useFormatters } from '../i18n/useFormatters';
import { useUnreadMessageCount } from '../services/api/threads';
import { createThemedStyles } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import type { DoctorTabParamList, PatientTabParamList } from './types';

type TabName = keyof PatientTabParamList | keyof DoctorTabParamList;

const TAB_BAR_HEIGHT = 60;
const MAX_BADGE_COUNT = 99;
/** Five labels must stay on one row at 320 pt. */
const MAX_FONT_SCALE = 1.15;

const tabIcons: Record<TabName, { selected: IconName; unselected: IconName }> =
  {
    Doctors: { selected: 'medkit', unselected: 'medkit-outline' },
    Appointments: { selected: 'calendar', unselected: 'calendar-outline' },
    Messages: { selected: 'chatbubbles', unselected: 'chatbubbles-outline' },
    Record: { selected: 'document-text', unselected: 'document-text-outline' },
    Settings: { selected: 'settings', unselected: 'settings-outline' },
    Schedule: { selected: 'calendar', unselected: 'calendar-outline' },
    DoctorProfile: { selected: 'person', unselected: 'person-outline' },
  };

export const tabScreenOptions: BottomTabNavigationOptions = {
  headerShown: false,
};

export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const unreadMessageCount = useUnreadMessageCount();

  function selectTab(route: (typeof state.routes)[number]): void {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          unreadCount={route.name === 'Messages' ? unreadMessageCount : 0}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

function TabButton({
  name,
  isSelected,
  unreadCount,
  onPress,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('navigation');
  const { formatNumber } = useFormatters();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'primary' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-label={
        unreadCount > 0 ? t('unreadTab', { label, unreadCount }) : label
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon
          name={tabIcons[name][isSelected ? 'selected' : 'unselected']}
          size={24}
          color={color}
        />
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <Text
              variant="captionBold"
              color="onCall"
              align="center"
              allowFontScaling={false}
            >
              {formatNumber(Math.min(unreadCount, MAX_BADGE_COUNT))}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  // A tab starts from its label's width, so a long label takes room from the short ones.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs / 2,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    start: spacing.lg,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.hangUp,
  },
}));
