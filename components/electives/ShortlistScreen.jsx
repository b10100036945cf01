import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { Column, Row } from '@/components/common/Stack';
import { MAX_COMPARED } from '@/domain/electives/comparison';
import { useChoices } from '@/services/catalogue/choices';
import { useCatalogueElectives } from '@/services/catalogue/useCatalogue';
import { useFit } from '@/services/catalogue/useFit';
import { ElectiveRow } from './ElectiveRow';
import { NothingHere } from './NothingHere';
import { openComparison, openElective } from './routes';

export function ShortlistScreen() {
  const { t } = useTranslation();
  const shortlist = useChoices((choices) => choices.shortlist);
  // A course that is taken off stays on this screen until it is left, so a slip of the thumb can be undone.
  const [shown, setShown] = useState(shortlist);
  if (shortlist.some((id) => !shown.includes(id))) setShown([...new Set([...shown, ...shortlist])]);
  const items = useCatalogueElectives(shown);
  const { checker } = useFit();

  const [picked, setPicked] = useState([]);
  const listed = items.map(({ elective }) => elective.id).filter((id) => shortlist.includes(id));
  const mustPick = listed.length > MAX_COMPARED;
  const compared = mustPick ? listed.filter((id) => picked.includes(id)) : listed;
  const togglePicked = (id) =>
    setPicked(compared.includes(id) ? compared.filter((other) => other !== id) : [...compared, id]);

  const footer = listed.length > 0 && (
    <Button
      icon="git-compare-outline"
      label={
        compared.length < 2
          ? t(mustPick ? 'electives.compare.pick' : 'electives.compare.needsTwo')
          : t('electives.compare.action', { count: compared.length })
      }
      disabled={compared.length < 2}
      onPress={() => openComparison(compared)}
    />
  );

  return (
    <Screen title={t('electives.shortlist.title')} footer={footer}>
      {items.length === 0 && (
        <NothingHere
          icon="bookmarks-outline"
          title={t('electives.shortlist.emptyTitle')}
          text={t('electives.shortlist.emptyText')}
        />
      )}
      {items.map(({ elective, summary }) => {
        const isPicked = compared.includes(elective.id);
        return (
          <Column key={elective.id} gap="xxs">
            <ElectiveRow
              elective={elective}
              summary={summary}
              {...checker?.placeOf(elective)}
              termKey={checker?.termKey}
              selected={mustPick && isPicked}
              onOpen={openElective}
            />
            {mustPick && (
              <Row>
                <Button
                  kind="text"
                  compact
                  role="checkbox"
                  aria-checked={isPicked}
                  aria-label={t('electives.compare.include', { name: elective.name })}
                  icon={isPicked ? 'checkbox' : 'square-outline'}
                  label={t('electives.compare.title')}
                  disabled={!isPicked && (compared.length === MAX_COMPARED || !listed.includes(elective.id))}
                  onPress={() => togglePicked(elective.id)}
                />
              </Row>
            )}
          </Column>
        );
      })}
    </Screen>
  );
}
