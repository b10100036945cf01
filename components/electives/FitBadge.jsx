import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { joinFacts } from '@/helpers/format';

const FIT_LOOKS = {
  taking: { tone: 'primary', icon: 'calendar' },
  fits: { tone: 'success', icon: 'checkmark-circle' },
  clashes: { tone: 'warning', icon: 'close-circle' },
  unknown: { tone: 'neutral', icon: 'help-circle' },
};

/** The colour of a card's edge. */
export const edgeFor = (fit) => (fit && fit !== 'unknown' ? FIT_LOOKS[fit].tone : 'border');

/** Whether a course or an offering fits the timetable, and `when` it meets. Nothing without a timetable. */
export function FitBadge({ fit, when }) {
  const { t } = useTranslation();
  return fit ? <Badge {...FIT_LOOKS[fit]} label={joinFacts(t(`electives.fit.${fit}`), when)} /> : null;
}
