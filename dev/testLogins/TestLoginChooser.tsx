import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

export type TestLoginChoice =
  | { type: 'sample'; subject: string }
  | { type: 'provider' }
  | { type: 'cancel' };

const SAMPLE_ACCOUNTS = [
  { subject: 'patient-1', label: 'Sample patient (patient-1)' },
  { subject: 'patient-2', label: 'Sample patient (patient-2)' },
  { subject: 'doctor-1', label: 'Sample doctor (doctor-1)' },
  { subject: 'staff-1', label: 'Sample staff member (staff-1)' },
];

interface TestLoginChooserProps {
  hasRealProvider: boolean;
  onChoose: (choice: TestLoginChoice) => void;
}

/** Stands in for the account chooser of Google and Apple. */
export function TestLoginChooser({
  hasRealProvider,
  onChoose,
}: TestLoginChooserProps): ReactElement {
  const cancelSignIn = (): void => onChoose({ type: 'cancel' });

  return (
    <Modal transparent onRequestClose={cancelSignIn} aria-label="Test logins">
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text role="heading" style={styles.title}>
            Test logins
          </Text>
          <Text style={styles.subtitle}>
            Sample accounts on the development server
          </Text>
          {SAMPLE_ACCOUNTS.map(({ subject, label }) => (
            <ChoiceRow
              key={subject}
              label={label}
              onPress={() => onChoose({ type: 'sample', subject })}
            />
          ))}
          <ChoiceRow
            label="New sample user"
            onPress={() =>
              onChoose({ type: 'sample', subject: `user-${Date.now()}` })
            }
          />
          {hasRealProvider && (
            <ChoiceRow
              label="Use a real account"
              onPress={() => onChoose({ type: 'provider' })}
            />
          )}
          <ChoiceRow label="Cancel" onPress={cancelSignIn} />
        </View>
      </View>
    </Modal>
  );
}

interface ChoiceRowProps {
  label: string;
  onPress: () => void;
}

function ChoiceRow({ label, onPress }: ChoiceRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
    >
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: 24,
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  dialog: { borderRadius: 14, overflow: 'hidden', backgroundColor: '#FFFFFF' },
  title: {
    paddingTop: 20,
    fontSize: 18,
    fontWeight: '700',
    textAlign: 'center',
    color: '#1C1C1E',
  },
  subtitle: { padding: 12, textAlign: 'center', color: '#5A5A5F' },
  row: {
    minHeight: 48,
    justifyContent: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: '#D1D1D6',
  },
  pressedRow: { backgroundColor: '#E5E5EA' },
  label: { fontSize: 16, textAlign: 'center', color: '#0B57D0' },
});
