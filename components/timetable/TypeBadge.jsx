import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { COURSE_TYPE_ICONS } from '@/constants/courseTypeIcons';
import { COURSE_TYPES } from '@/domain/timetable/limits';

const lookOf = (t, type) => ({ tone: type, icon: COURSE_TYPE_ICONS[type], label: t(`common.type.${type}`) });

/** The four types as a ChipGroup's options. */
export const typeOptions = (t) => COURSE_TYPES.map((type) => ({ value: type, ...lookOf(t, type) }));

export function TypeBadge({ type }) {
  const { t } = useTranslation();
  return <Badge {...lookOf(t, type)} />;
}
