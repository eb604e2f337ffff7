import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDirection } from '../i18n/locale';
import { createThemedStyles } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Scrolls when it is taller than the screen. */
  children: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
}

const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 240;

export function BottomSheet({
  isVisible,
  ...props
}: BottomSheetProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.title}
      visible={isVisible}
      onRequestClose={props.onClose}
    >
      <SheetContent {...props} />
    </Modal>
  );
}

function SheetContent({
  title,
  onClose,
  children,
  footer,
}: Omit<BottomSheetProps, 'isVisible'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.overlay,
        { direction, paddingTop: insets.top + spacing.xl },
      ]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          {
            paddingBottom: insets.bottom + spacing.lg,
            transform: [{ translateY }],
          },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            color="textMuted"
            label={t('actions.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    gap: spacing.sm,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
}));
