import { View } from 'react-native';
import { themedStyles, useTheme } from '@/context/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

/** A tinted notice. It has either an `action`, `{ label, onPress }`, or an `onPress` for the whole of it. */
export function Banner({ tone = 'warning', icon = 'information-circle', title, text, action, onPress, style }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const Surface = onPress ? Touchable : View;
  const behaviour = onPress ? { onPress } : { role: tone === 'danger' ? 'alert' : 'status' };
  return (
    <Surface style={[styles.banner, { backgroundColor: tones[tone].soft }, style]} {...behaviour}>
      <Icon name={icon} color={tone} />
      <Column gap="xxs" grow style={styles.words}>
        {Boolean(title) && (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        )}
        {Boolean(text) && (
          <AppText variant="caption" color={tone}>
            {text}
          </AppText>
        )}
      </Column>
      {action && <Button kind="text" tone={tone} compact {...action} />}
      {onPress && <Icon name="chevron-forward" color={tone} />}
    </Surface>
  );
}

const useStyles = themedStyles(({ radius, size, space }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  words: { paddingVertical: space.sm },
}));
