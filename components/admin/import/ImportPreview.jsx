import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { formatCredit, formatList } from '@/components/electives/labels';
import { joinFacts } from '@/helpers/format';
import { translateSentence } from '@/services/backend/explainError';
import { ShortList } from '../ShortList';
import { describeMeetings, fieldName, termName } from '../words';

// What needs a second look comes first.
const TONES = {
  refused: 'danger',
  archived: 'warning',
  warnings: 'warning',
  added: 'success',
  changed: 'primary',
  kept: 'neutral',
  missing: 'neutral',
};
const LONGEST_VALUE = 80;

function formatValue(t, field, value) {
  if (value === null || value === '') return t('admin.notGiven');
  if (field === 'assessment') return t(`electives.assessment.${value}`);
  return value.length > LONGEST_VALUE ? `${value.slice(0, LONGEST_VALUE)}…` : value;
}

function describeChange(t, change) {
  const { field, from, to, added, removed } = change;
  const name = fieldName(t, change);
  if (field === 'archived') return t('admin.import.unarchived');
  if (field === 'offerings') return t('admin.import.offeringsChange', { name, added, removed });
  return t('admin.import.change', { name, from: formatValue(t, field, from), to: formatValue(t, field, to) });
}

/** One offering as it was understood, so that a misread column shows before the import. */
const describeAdded = (t, { offeringCount, offering, ...course }) => [
  joinFacts(formatCredit(t, course), offeringCount > 0 && t('admin.offeringCount', { count: offeringCount })),
  offering && joinFacts(offering.teacher, describeMeetings(t, offering.meetings), offering.location),
];

/** A course's or a row's heading and details. */
function linesOf(t, item) {
  const { sentence, sheet, row, value, code, name, changes = [] } = item;
  if (sentence) return [joinFacts(sheet, t('admin.import.row', { row }), translateSentence(t, sentence)), value];
  const details = 'offering' in item ? describeAdded(t, item) : changes.map((change) => describeChange(t, change));
  return [joinFacts(code, name), details.filter(Boolean).join('\n')];
}

function ListCard({ name, list: { count, items } }) {
  const { t } = useTranslation();
  const title = t(`admin.import.lists.${name}`);
  return (
    <Card edge={TONES[name]} role="group" aria-label={title}>
      <Row>
        <AppText variant="subheading" role="heading" aria-level={2} grow>
          {title}
        </AppText>
        <Badge tone={TONES[name]} label={count} />
      </Row>
      <ShortList items={items.map((item) => linesOf(t, item))}>
        {([heading, details], index) => (
          <Column key={index} gap="xxs">
            <AppText variant="label">{heading}</AppText>
            {Boolean(details) && (
              <AppText variant="caption" color="muted">
                {details}
              </AppText>
            )}
          </Column>
        )}
      </ShortList>
      {count > items.length && (
        <AppText variant="caption" color="muted">
          {t('admin.import.firstListed', { listed: items.length })}
        </AppText>
      )}
    </Card>
  );
}

export function ImportPreview({ report }) {
  const { t } = useTranslation();
  const { unmapped, skippedSheets, courseCount, wantedRowCount, rowCount, terms, unchanged } = report;
  if (unmapped.length > 0) {
    const fields = formatList(
      t,
      unmapped.map((field) => fieldName(t, { field })),
    );
    return <Banner title={t('admin.import.unmapped', { fields })} text={t('admin.import.unmappedText')} />;
  }
  return (
    <>
      <Column gap="xxs" role="status">
        <AppText variant="title">{t('electives.courseCount', { count: courseCount })}</AppText>
        <AppText color="muted">
          {joinFacts(
            t(`admin.import.${wantedRowCount < rowCount ? 'rowsTaken' : 'rowsRead'}`, {
              taken: wantedRowCount,
              count: rowCount,
            }),
            ...terms.map((term) => termName(t, term)),
            unchanged.count > 0 && t('admin.import.unchanged', { count: unchanged.count }),
          )}
        </AppText>
      </Column>
      {skippedSheets.length > 0 && (
        <Banner title={t('admin.import.skippedSheets')} text={formatList(t, skippedSheets)} />
      )}
      {Object.keys(TONES).map(
        (name) => report[name].count > 0 && <ListCard key={name} name={name} list={report[name]} />,
      )}
    </>
  );
}
