import { useTranslation } from 'react-i18next';
import { themedStyles } from '@/context/theme';
import { useCampus } from '@/services/campus/campusStore';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Header } from './Header';
import { MeButton } from './MeButton';
import { Page } from './Page';
import { Column, Row } from './Stack';

/**
 * One of the five tabs: a large `title` (or a `heading` of its own), `actions`, Me, and `below` inside the header.
 * A tab that shows the backend's content says `shared`, so that the sample campus's is labelled.
 */
export function TabScreen({ title, subtitle, heading, shared, actions, below, children }) {
  const { t } = useTranslation();
  const { sample } = useCampus();
  const styles = useStyles();
  return (
    <Page>
      <Header below={below} style={styles.header}>
        {heading ?? (
          <Column gap="hair" grow>
            <Row wrap>
              <AppText variant="title" role="heading" aria-level={1}>
                {title}
              </AppText>
              {shared && sample && (
                <Row>
                  <Badge tone="warning" label={t('common.sample')} />
                </Row>
              )}
            </Row>
            {Boolean(subtitle) && (
              <AppText variant="caption" color="muted" numberOfLines={1}>
                {subtitle}
              </AppText>
            )}
          </Column>
        )}
        {actions}
        <MeButton />
      </Header>
      {children}
    </Page>
  );
}

const useStyles = themedStyles(({ size, space }) => ({ header: { paddingLeft: space.lg, minHeight: size.emblem } }));
