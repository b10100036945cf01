import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { IconLine } from '@/components/common/IconLine';
import { Row } from '@/components/common/Stack';
import { Sheet } from '@/components/common/Sheet';
import { EntryCard } from '@/components/timetable/EntryCard';
import { TypeBadge } from '@/components/timetable/TypeBadge';

/** A class of someone else's timetable: its facts, and nothing to edit. `block` is one of WeekGrid's. */
export function SubscribedClassSheet({ block: { session, semester, overlay }, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={session.name} onClose={onClose}>
      <Row wrap>
        <TypeBadge type={session.type} />
        <Badge tone="shared" icon="lock-closed-outline" label={t('sharing.readOnly')} />
        {overlay.ended && <Badge tone="warning" icon="unlink-outline" label={t('sharing.ended')} />}
      </Row>
      <EntryCard semester={semester} entry={session} />
      <IconLine icon="people-outline" text={t('sharing.from', { name: semester.name, code: semester.id })} />
    </Sheet>
  );
}
