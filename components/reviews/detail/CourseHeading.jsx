import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Column, Row } from '@/components/common/Stack';
import { Cautions } from '@/components/electives/Cautions';
import { formatCredit } from '@/components/electives/labels';
import { ShortlistButton } from '@/components/electives/ShortlistButton';
import { joinFacts } from '@/helpers/format';

export function CourseHeading({ elective }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row align="flex-start">
        <Column gap="xxs" grow>
          <AppText variant="title" role="heading" aria-level={2}>
            {elective.name}
          </AppText>
          {Boolean(elective.altName) && <AppText color="muted">{elective.altName}</AppText>}
        </Column>
        <ShortlistButton electiveId={elective.id} />
      </Row>
      <AppText variant="caption" color="muted">
        {joinFacts(elective.code, formatCredit(t, elective), elective.department, elective.category)}
      </AppText>
      <Row wrap>
        {elective.archived && <Badge icon="archive-outline" label={t('electives.archived')} />}
        <Cautions summary={elective} />
      </Row>
    </Column>
  );
}
