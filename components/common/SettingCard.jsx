import { Switch } from 'react-native-paper';
import { themedStyles } from '@/context/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

/** One bordered card for one setting: a link (`onPress`), a switch (`value`, `onValueChange`) or a holder of children. */
export function SettingCard({
  icon,
  title,
  text,
  color = 'text',
  onPress,
  value,
  onValueChange,
  disabled,
  selected,
  children,
}) {
  const styles = useStyles();
  return (
    <Card flat selected={selected} onPress={onPress} style={styles.card}>
      <Row gap="md">
        {icon && <Icon name={icon} size="iconLarge" color={color === 'text' ? 'primary' : color} />}
        <Column gap="xxs" grow>
          <AppText variant="subheading" color={color}>
            {title}
          </AppText>
          {Boolean(text) && (
            <AppText variant="caption" color="muted">
              {text}
            </AppText>
          )}
        </Column>
        {onValueChange && <Switch aria-label={title} value={value} onValueChange={onValueChange} disabled={disabled} />}
        {onPress && <Icon name="chevron-forward" />}
      </Row>
      {children}
    </Card>
  );
}

const useStyles = themedStyles(({ radius }) => ({ card: { borderRadius: radius.lg } }));
