import { themedStyles } from '@/context/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column, Row } from './Stack';

/** A time column beside a card. Takes Card's props. */
export function AgendaCard({ start, end, past, style, ...card }) {
  const styles = useStyles();
  return (
    <Row align="flex-start">
      <Column gap="xxs" style={styles.times}>
        <AppText variant="subheading" color={past ? 'muted' : 'text'}>
          {start}
        </AppText>
        <AppText variant="caption" color="muted">
          {end}
        </AppText>
      </Column>
      <Card flat={past} style={[styles.card, style]} {...card} />
    </Row>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  times: { minWidth: size.timeColumn, paddingTop: space.md },
  card: { flex: 1, gap: space.xs, paddingVertical: space.md },
}));
