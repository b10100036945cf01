import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { Column, Row } from '@/components/common/Stack';
import { typeOptions } from '@/components/timetable/TypeBadge';
import { themedStyles } from '@/context/theme';
import { changeOf } from '@/domain/import/carryOver';
import { groupByType } from '@/domain/timetable/entries';
import { PreviewRow } from './PreviewRow';

// What would be removed comes first, where it cannot be missed.
function sectionsOf(t, rows) {
  const gone = rows.filter((row) => row.isGone);
  const rowOf = new Map(rows.filter((row) => !row.isGone).map((row) => [row.entry, row]));
  const byType = groupByType([...rowOf.keys()]).map(({ type, entries }) => {
    const data = entries.map((entry) => rowOf.get(entry));
    return {
      key: type,
      tone: type,
      title: t(`common.type.${type}`),
      count: data.filter((row) => !row.leftOut).length,
      data,
    };
  });
  const unlisted = {
    key: 'gone',
    tone: 'danger',
    title: t('import.gone.title'),
    hint: t('import.gone.hint'),
    count: gone.length,
  };
  return gone.length > 0 ? [{ ...unlisted, data: gone }, ...byType] : byType;
}

/** Every entry by type, under the `summary`. */
export function PreviewList({ plan, summary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [retyping, setRetyping] = useState(null);
  const [wantsChanges, setWantsChanges] = useState(false);
  const isReimport = plan.rows.some((row) => row.before);
  // Judged as if ticked, so that a row does not vanish under the finger that unticks it.
  const changes = plan.rows.filter((row) => row.isGone || changeOf({ ...row, leftOut: false }));
  const mayNarrow = isReimport && changes.length > 0 && changes.length < plan.rows.length;
  const rows = mayNarrow && wantsChanges ? changes : plan.rows;

  const header = (
    <Column>
      {summary}
      <AppText variant="caption" color="muted">
        {t('import.listHint')}
      </AppText>
      {mayNarrow && (
        <Row>
          <Chip
            icon="git-compare-outline"
            label={t('import.onlyChanges')}
            selected={wantsChanges}
            onPress={() => setWantsChanges(!wantsChanges)}
          />
        </Row>
      )}
    </Column>
  );

  return (
    <>
      <SectionList
        sections={sectionsOf(t, rows)}
        keyExtractor={(row) => String(row.key)}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={header}
        renderSectionHeader={({ section: { tone, title, hint, count } }) => (
          <Column gap="xxs" style={styles.heading}>
            <Section title={title} trailing={<Badge tone={tone} label={count} />} />
            {hint && (
              <AppText variant="caption" color="muted">
                {hint}
              </AppText>
            )}
          </Column>
        )}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            <PreviewRow
              row={row}
              sessions={plan.after.sessions}
              isNew={isReimport && !row.before}
              onToggle={() => plan.choose(row.key, { leftOut: !row.leftOut })}
              onRetype={() => setRetyping(row)}
            />
          </View>
        )}
        contentContainerStyle={styles.list}
      />
      {retyping && (
        <Sheet title={t('import.typeOf', { name: retyping.entry.name })} onClose={() => setRetyping(null)}>
          <ChipGroup
            label={t('timetable.session.type')}
            options={typeOptions(t)}
            value={retyping.entry.type}
            onChange={(type) => {
              plan.choose(retyping.key, { type });
              setRetyping(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  list: { padding: space.lg },
  heading: { paddingTop: space.lg },
  row: { paddingTop: space.sm },
}));
