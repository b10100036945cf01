import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Loading } from '@/components/common/Loading';
import { useCatalogueStore } from '@/services/catalogue/catalogueStore';
import { openElectives } from './routes';

/** An EmptyState that leads back to the list, and is shown only once the device's catalogue has been read. */
export function NothingHere({ action, ...state }) {
  const { t } = useTranslation();
  const opened = useCatalogueStore((store) => store.opened);
  if (!opened) return <Loading />;
  return <EmptyState {...state} action={action ?? { label: t('electives.browse'), onPress: openElectives }} />;
}
