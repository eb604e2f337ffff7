import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

type ToastTone = 'success' | 'danger';
type ShowToast = (message: string, tone?: ToastTone) => void;

const TOAST_DURATION_MS = 4000;
/** Clears a tab bar or a pinned button. */
const TOAST_BOTTOM_OFFSET = 88;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{
    message: string;
    tone: ToastTone;
  } | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          style={[
            styles.layer,
            { bottom: insets.bottom + TOAST_BOTTOM_OFFSET },
          ]}
        >
          <View role="status" style={styles.toast}>
            <Icon
              name={
                toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'
              }
              color={toast.tone === 'success' ? 'successTint' : 'dangerTint'}
            />
            <Text variant="label" color="surface" style={styles.message}>
              {toast.message}
            </Text>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1 },
}));
