import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Field } from '@/components/common/Field';
import { Row } from '@/components/common/Stack';
import { wordsOf } from '@/domain/electives/text/words';
import { SearchBox } from './SearchBox';

const FOLDED = 6;
const FOLDED_FROM = 10;
const SEARCHABLE_FROM = 20;
const MOST_SHOWN = 60;

/** A choice among a catalogue's departments or categories, of which there may be hundreds. */
export function FacetField({ label, facets, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(facets.length < FOLDED_FROM);
  const [text, setText] = useState('');
  if (facets.length < 2 && value.length === 0) return null;

  const typed = wordsOf(text);
  const matches = (name) => typed.every((word) => wordsOf(name).join('').includes(word));
  const offered = facets.filter(matches).slice(0, isOpen ? MOST_SHOWN : FOLDED);
  const options = [...new Set([...offered, ...value])].map((name) => ({ value: name, label: name }));
  return (
    <Field label={label} hint={offered.length === 0 && t('electives.filters.noSuchName')}>
      {isOpen && facets.length >= SEARCHABLE_FROM && (
        <Row>
          <SearchBox
            label={t('electives.filters.searchAmong', { count: facets.length })}
            value={text}
            onChange={setText}
          />
        </Row>
      )}
      <ChipGroup multiple label={label} options={options} value={value} onChange={onChange} />
      {!isOpen && (
        <Row>
          <Button
            kind="text"
            compact
            icon="chevron-down"
            label={t('electives.filters.more', { count: facets.length - FOLDED })}
            onPress={() => setIsOpen(true)}
          />
        </Row>
      )}
    </Field>
  );
}
