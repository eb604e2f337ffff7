import { createThemedStyles } from '../../styles/theme';
import { radius, sizes, spacing } from '../../styles/tokens';

/** The box that text, date and select fields share. */
export const useInputStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
}));
