import { themedStyles } from '@/context/theme';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

/** A control under its label, with its error (or else its hint) right below it. */
export function Field({ label, trailing, hint, error, grow, children }) {
  return (
    <Column gap="xs" grow={grow}>
      {Boolean(label) && (
        <Row spread wrap>
          <AppText variant="label">{label}</AppText>
          {trailing}
        </Row>
      )}
      {children}
      {Boolean(error || hint) && (
        <AppText variant="caption" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </AppText>
      )}
    </Column>
  );
}

/** The box that text inputs and pickers share. */
export const useInputStyles = themedStyles(({ colors, radius, size, space, type }) => ({
  box: {
    minHeight: size.button,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: space.hair,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // No line height: iOS would push the text off the box's centre.
  text: { ...type.body, fontSize: type.subheading.fontSize, lineHeight: undefined, color: colors.text },
  multiline: { minHeight: size.textArea, paddingVertical: space.md, textAlignVertical: 'top' },
  picker: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  invalid: { borderColor: colors.danger },
}));
