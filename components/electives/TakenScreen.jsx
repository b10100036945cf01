import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconLine } from '@/components/common/IconLine';
import { Screen } from '@/components/common/Screen';
import { Column, Row } from '@/components/common/Stack';
import { toastWithUndo } from '@/components/common/toastWithUndo';
import { writeReview } from '@/components/reviews/links';
import { joinFacts } from '@/helpers/format';
import { toggleNotToReview } from '@/services/catalogue/choices';
import { useCoursesToReview } from '@/services/catalogue/useCoursesToReview';
import { NothingHere } from './NothingHere';

export function TakenScreen() {
  const { t } = useTranslation();
  const courses = useCoursesToReview();

  function skip({ id, name }) {
    toggleNotToReview(id);
    toastWithUndo(t('electives.taken.skipped', { name }), () => toggleNotToReview(id));
  }

  return (
    <Screen title={t('electives.taken.title')}>
      {courses.length === 0 ? (
        <NothingHere
          icon="checkmark-done"
          title={t('electives.taken.emptyTitle')}
          text={t('electives.taken.emptyText')}
        />
      ) : (
        <IconLine icon="lock-closed-outline" text={t('electives.taken.privacy')} />
      )}
      {courses.map((course) => (
        <Card key={course.elective.id} edge="primary" role="group" aria-label={course.elective.name}>
          <Column gap="xxs">
            <AppText variant="subheading">{course.elective.name}</AppText>
            <AppText variant="caption" color="muted">
              {joinFacts(course.semester.name, course.teacher)}
            </AppText>
          </Column>
          <Row wrap>
            <Button
              kind="soft"
              compact
              icon="create-outline"
              label={t('electives.taken.write')}
              onPress={() =>
                writeReview(course.elective.id, { term: course.semester.termKey, teacher: course.teacher })
              }
            />
            <Button
              kind="text"
              tone="neutral"
              compact
              label={t('electives.taken.skip')}
              onPress={() => skip(course.elective)}
            />
          </Row>
        </Card>
      ))}
    </Screen>
  );
}
