import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconCircle } from '../../components/IconCircle';
import { Illustration } from '../../components/illustrations/Illustration';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsOnline } from '../../contexts/ApiContext';
import { useCurrentUser } from '../../contexts/SessionContext';
import type { ScreenProps } from '../../routes/types';
import { useUpdateUser } from '../../services/api/account';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../styles/tokens';
import { useIsShortWindow } from '../../components/useIsShortWindow';

type Role = Schemas['Role'];

const ROLES: Role[] = ['patient', 'doctor'];

export function RoleChoiceScreen({
  navigation,
}: ScreenProps<'RoleChoice'>): ReactElement {
  const { t } = useTranslation(['auth', 'common', 'settings']);
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const isShortWindow = useIsShortWindow();
  const updateUser = useUpdateUser();
  const [selectedRole, setSelectedRole] = useState<Role | null>(user.role);

  // Saving another role replaces the whole navigator.
  function saveRole(): void {
    if (selectedRole === user.role) {
      navigation.goBack();
    } else if (selectedRole !== null) {
      updateUser.mutate({ role: selectedRole });
    }
  }

  return (
    <Screen
      title={t('role.title')}
      offlineMessage={t('common:offline.action')}
      headerAction={
        user.role === null && (
          <IconButton
            icon="settings-outline"
            label={t('settings:title')}
            onPress={() => navigation.navigate('Settings')}
          />
        )
      }
      footer={
        <>
          <ErrorNotice error={updateUser.error} />
          <Button
            label={
              selectedRole === null
                ? t('role.chooseFirst')
                : t('common:actions.continue')
            }
            isDisabled={selectedRole === null || !isOnline}
            isLoading={updateUser.isPending}
            onPress={saveRole}
          />
        </>
      }
    >
      <View style={styles.introduction}>
        {!isShortWindow && <Illustration name="doctors" width={180} />}
        <Text role="heading" variant="title" align="center">
          {t('role.subtitle')}
        </Text>
      </View>
      <View
        role="radiogroup"
        aria-label={t('role.subtitle')}
        style={styles.options}
      >
        {ROLES.map(role => (
          <RoleOption
            key={role}
            role={role}
            isSelected={role === selectedRole}
            onPress={() => setSelectedRole(role)}
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted" align="center">
        {t('role.changeable')}
      </Text>
    </Screen>
  );
}

interface RoleOptionProps {
  role: Role;
  isSelected: boolean;
  onPress: () => void;
}

function RoleOption({
  role,
  isSelected,
  onPress,
}: RoleOptionProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Card isHighlighted={isSelected} style={styles.option}>
        <IconCircle
          icon={role === 'patient' ? 'person-outline' : 'medkit-outline'}
          size={48}
        />
        <View style={styles.optionText}>
          <Text variant="heading">{t(`role.${role}.title`)}</Text>
          <Text variant="bodySmall" color="textMuted">
            {t(`role.${role}.description`)}
          </Text>
        </View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'inputBorder'}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  options: { gap: spacing.md },
  option: { flexDirection: 'row', alignItems: 'center' },
  optionText: { flex: 1 },
});
