import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Stack';

const FIRST_SHOWN = 5;
const STEP = 50;

/** The first few of `items`, each drawn by `children`, with a button for more. */
export function ShortList({ items, children }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const count = Math.min(STEP, items.length - shown);
  return (
    <Column gap="sm">
      {items.slice(0, shown).map(children)}
      {count > 0 && (
        <Button kind="text" compact label={t('admin.showMore', { count })} onPress={() => setShown(shown + STEP)} />
      )}
    </Column>
  );
}
