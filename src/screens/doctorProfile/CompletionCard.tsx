import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../contexts/SessionContext';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../styles/tokens';
import { RejectionNotice } from './RejectionNotice';
import { getVerificationState } from './verificationState';

interface CompletionProps {
  credentials: Schemas['Credentials'];
}

/** What is left before patients can book the doctor, with the next action. */
export function CompletionCard({ credentials }: CompletionProps): ReactElement {
  const { t } = useTranslation('doctorProfile');
  const { status, sex } = credentials;
  const tasks = [
    {
      name: 'credentials',
      isDone: status === 'pending_review' || status === 'verified',
    },
    { name: 'verification', isDone: status === 'verified' },
    { name: 'availability', isDone: credentials.has_availability },
  ] as const;
  const doneCount = tasks.filter(task => task.isDone).length;

  if (doneCount === tasks.length) {
    return <Notice tone="success" message={t('completion.bookable')} />;
  }
  const state = getVerificationState(credentials);
  const progressText = t('completion.remaining', {
    count: tasks.length - doneCount,
  });
  return (
    <Card isHighlighted>
      <SectionHeader title={t(`status.${state}.title`)} detail={progressText} />
      <ProgressBar progress={doneCount / tasks.length} label={progressText} />
      <Text variant="bodySmall" color="textMuted">
        {state === 'verified'
          ? t('completion.needsHours')
          : t(`status.${state}.message`, { context: sex })}
      </Text>
      <RejectionNotice reason={credentials.reject_reason} />
      <View style={styles.tasks}>
        {tasks.map(({ name, isDone }) => (
          <TaskRow
            key={name}
            label={t(`completion.tasks.${name}`)}
            isDone={isDone}
          />
        ))}
      </View>
      <NextActionButton credentials={credentials} />
    </Card>
  );
}

function TaskRow({
  label,
  isDone,
}: {
  label: string;
  isDone: boolean;
}): ReactElement {
  const { t } = useTranslation('doctorProfile');
  return (
    <View style={styles.task}>
      <View
        accessible
        role="img"
        aria-label={isDone ? t('completion.done') : t('completion.notDone')}
      >
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          color={isDone ? 'success' : 'inputBorder'}
          size={22}
        />
      </View>
      <Text
        variant="label"
        color={isDone ? 'textMuted' : 'text'}
        style={styles.taskLabel}
      >
        {label}
      </Text>
    </View>
  );
}

function NextActionButton({
  credentials,
}: CompletionProps): ReactElement | null {
  const { t } = useTranslation('doctorProfile');
  const navigation = useNavigation();
  const hasDraft = useCurrentUser().has_profile;
  const openCredentials = (): void => navigation.navigate('Credentials');

  if (credentials.status === 'draft') {
    return (
      <Button
        label={hasDraft ? t('actions.resume') : t('actions.start')}
        onPress={openCredentials}
      />
    );
  }
  if (credentials.status === 'rejected') {
    return <Button label={t('actions.review')} onPress={openCredentials} />;
  }
  return credentials.has_availability ? null : (
    <Button
      label={t('actions.setHours')}
      onPress={() => navigation.navigate('Availability')}
    />
  );
}

const styles = StyleSheet.create({
  tasks: { gap: spacing.sm },
  task: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  taskLabel: { flex: 1 },
});
