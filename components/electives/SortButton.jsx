import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { Column, Row } from '@/components/common/Stack';
import { SORTS } from '@/domain/electives/order';
import { setSort, useChoices } from '@/services/catalogue/choices';

/** Names the present order, and opens a sheet that explains each one. */
export function SortButton() {
  const { t } = useTranslation();
  const chosen = useChoices((choices) => choices.sort);
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`electives.sort.${chosen}.name`);
  const choose = (sort) => {
    setSort(sort);
    setIsOpen(false);
  };
  return (
    <>
      <Button
        kind="text"
        compact
        icon="swap-vertical"
        label={label}
        aria-label={t('electives.sort.current', { order: label })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('electives.sort.title')} onClose={() => setIsOpen(false)}>
          <Column gap="sm" role="radiogroup" aria-label={t('electives.sort.title')}>
            {SORTS.map((sort) => (
              <Card
                key={sort}
                flat
                role="radio"
                aria-checked={sort === chosen}
                selected={sort === chosen}
                onPress={() => choose(sort)}
              >
                <Row gap="md">
                  <Column gap="xxs" grow>
                    <AppText variant="subheading">{t(`electives.sort.${sort}.name`)}</AppText>
                    <AppText variant="caption" color="muted">
                      {t(`electives.sort.${sort}.text`)}
                    </AppText>
                  </Column>
                  <Icon
                    name={sort === chosen ? 'radio-button-on' : 'radio-button-off'}
                    color={sort === chosen ? 'primary' : 'muted'}
                  />
                </Row>
              </Card>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
