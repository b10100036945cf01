import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Stack';
import { themedStyles } from '@/context/theme';
import { REVIEW_ORDERS } from '@/domain/schemas/review';
import { optionsOf } from '@/helpers/format';
import { MenuChip } from '../MenuChip';
import { groupName } from '../detail/Breakdown';

function Filter({ by, groups = [], view, onChange }) {
  const { t } = useTranslation();
  // With one teacher or one term there is nothing to choose between.
  if (groups.length < 2 && !view[by]) return null;
  const options = groups.map((group) => ({ value: group[by], label: groupName(t, by, group) }));
  return (
    <MenuChip
      title={t(`reviews.advice.${by}`)}
      label={view[by] ? groupName(t, by, view) : t(`reviews.advice.${by}`)}
      selected={Boolean(view[by])}
      options={[{ value: undefined, label: t('reviews.advice.all') }, ...options]}
      value={view[by]}
      onChange={(value) => onChange({ ...view, [by]: value })}
    />
  );
}

/** The order of the advice, and its filters by teacher and by term. */
export function AdviceControls({ elective, view, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap style={styles.chips}>
      <MenuChip
        title={t('reviews.advice.order')}
        label={t(`reviews.advice.${view.sort}`)}
        options={optionsOf(t, 'reviews.advice', REVIEW_ORDERS)}
        value={view.sort}
        onChange={(sort) => onChange({ ...view, sort })}
      />
      <Filter by="teacher" groups={elective.teachers} view={view} onChange={onChange} />
      <Filter by="term" groups={elective.terms} view={view} onChange={onChange} />
    </Row>
  );
}

const useStyles = themedStyles(({ space }) => ({ chips: { rowGap: 0, marginVertical: -space.xs } }));
