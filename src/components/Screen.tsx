import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../styles/theme';
import { spacing } from '../styles/tokens';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenFrame, type ScreenHeaderProps } from './ScreenFrame';

interface ScreenProps extends ScreenHeaderProps, ScreenBodyProps {
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
}

/** Sets the header of the enclosing `SharedHeader`. Null outside one. */
const SetHeaderContext = createContext<
  ((header: ScreenHeaderProps) => void) | null
>(null);

/** A screen of a stack: header with a back button, body, and pinned footer. */
export function Screen({
  title,
  subtitle,
  headerLeading,
  headerAction,
  footer,
  ...bodyProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const setSharedHeader = use(SetHeaderContext);
  const header = { title, subtitle, headerLeading, headerAction };

  useLayoutEffect(() => setSharedHeader?.(header));

  const content = (
    <>
      <ScreenBody {...bodyProps} />
      <View
        style={[
          Boolean(footer) && styles.footerSurface,
          { paddingBottom: insets.bottom },
        ]}
      >
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </>
  );
  return setSharedHeader ? (
    content
  ) : (
    <ScreenFrame {...header}>{content}</ScreenFrame>
  );
}

/**
 * Keeps one header mounted while the `Screen`s in `children` replace each other, because a remount
 * cancels a press on the back button and drops a screen reader's focus. When nested, the outermost
 * holds the header.
 */
export function SharedHeader({
  initialTitle,
  children,
}: {
  initialTitle: string;
  children: ReactNode;
}): ReactNode {
  const isNested = use(SetHeaderContext) !== null;
  const [header, setHeader] = useState<ScreenHeaderProps>({
    title: initialTitle,
  });
  if (isNested) {
    return children;
  }
  return (
    <ScreenFrame {...header}>
      <SetHeaderContext value={setHeader}>{children}</SetHeaderContext>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footerSurface: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
