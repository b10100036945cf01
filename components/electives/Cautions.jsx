import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { cautionsOf } from '@/domain/electives/ratings';

/** A badge for each fault that enough reviews agree on. Put it in a wrapping row. */
export function Cautions({ summary }) {
  const { t } = useTranslation();
  return cautionsOf(summary).map((caution) => (
    <Badge key={caution} tone="danger" icon="alert-circle" label={t(`electives.caution.${caution}`)} />
  ));
}
