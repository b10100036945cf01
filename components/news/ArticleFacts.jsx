import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { timePart } from '@/domain/time/clock';
import { formatDate, joinFacts } from '@/helpers/format';
import { momentAt } from '@/services/campus/now';

export const CATEGORY_LOOKS = {
  notice: { tone: 'primary', icon: 'megaphone-outline' },
  lecture: { tone: 'computer', icon: 'mic-outline' },
  hot: { tone: 'warning', icon: 'flame-outline' },
  story: { tone: 'success', icon: 'leaf-outline' },
};

export function CategoryBadge({ category }) {
  const { t } = useTranslation();
  return <Badge {...CATEGORY_LOOKS[category]} label={t(`news.categories.${category}`)} />;
}

/** The source, and the time of publication on the campus's clock. */
export function Byline({ article }) {
  const { t } = useTranslation();
  const moment = momentAt(article.publishedAt);
  return (
    <AppText variant="caption" color="muted">
      {joinFacts(article.source, t('common.format.moment', { day: formatDate(t, moment), time: timePart(moment) }))}
    </AppText>
  );
}
