import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Column, Row } from '@/components/common/Stack';
import { themedStyles } from '@/context/theme';
import { COURSE_TYPES } from '@/domain/timetable/limits';
import { TypeBadge } from './TypeBadge';

/** What stands under the grid: its colours, its gestures and the way to other semesters. */
export const GridKey = memo(function GridKey({ hasSubscribed }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column style={styles.key}>
      <Row wrap role="group" aria-label={t('timetable.legend')}>
        {COURSE_TYPES.map((type) => (
          <TypeBadge key={type} type={type} />
        ))}
        {hasSubscribed && <Badge tone="shared" icon="people-outline" label={t('sharing.subscribed')} />}
      </Row>
      <Row spread>
        <AppText variant="caption" color="muted" grow>
          {t('timetable.gestureHint')}
        </AppText>
        <Button kind="text" compact label={t('timetable.semester.list')} onPress={() => router.push('/semesters')} />
      </Row>
    </Column>
  );
});

const useStyles = themedStyles(({ space }) => ({ key: { padding: space.lg } }));
