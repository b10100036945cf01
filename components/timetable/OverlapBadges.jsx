import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { conflictsWith } from '@/domain/timetable/conflicts';

export function OverlapBadges({ session, sessions }) {
  const { t } = useTranslation();
  return conflictsWith(session, sessions).map((name) => (
    <Badge key={name} tone="danger" icon="warning" label={t('timetable.overlapsNamed', { name })} />
  ));
}
