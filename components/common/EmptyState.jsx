import { View } from 'react-native';
import { themedStyles } from '@/context/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './Stack';

/** Says why there is nothing to show, and with `action` (Button's props) what to do next. */
export function EmptyState({ icon, title, text, action, children }) {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.box}>
      <View style={styles.emblem}>
        <Icon name={icon} size="iconHero" color="primary" />
      </View>
      <AppText variant="heading" centered>
        {title}
      </AppText>
      {Boolean(text) && (
        <AppText color="muted" centered>
          {text}
        </AppText>
      )}
      {action && <Button kind="soft" compact style={styles.action} {...action} />}
      {children}
    </Column>
  );
}

const useStyles = themedStyles(({ radius, size, space, tones }) => ({
  box: { alignItems: 'center', alignSelf: 'center', maxWidth: size.sheet, padding: space.xl },
  emblem: {
    width: size.emblem,
    height: size.emblem,
    marginBottom: space.xs,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.primary.soft,
  },
  action: { marginTop: space.sm },
}));
