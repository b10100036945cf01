import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { toggleShortlisted, useChoices } from '@/services/catalogue/choices';

/** `name` tells the buttons of a list apart for screen readers. */
export function ShortlistButton({ electiveId, name }) {
  const { t } = useTranslation();
  const isListed = useChoices(({ shortlist }) => shortlist.includes(electiveId));
  return (
    <IconButton
      icon={isListed ? 'bookmark' : 'bookmark-outline'}
      color={isListed ? 'primary' : 'muted'}
      label={t(`electives.shortlist.${isListed ? 'remove' : 'add'}`, { name: name ?? t('electives.thisCourse') })}
      onPress={() => toggleShortlisted(electiveId)}
    />
  );
}
