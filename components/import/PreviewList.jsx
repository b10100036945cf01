import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { typeOptions } from '@/components/timetable/TypeBadge';
import { themedStyles } from '@/context/theme';
import { groupByType } from '@/domain/timetable/entries';
import { PreviewRow } from './PreviewRow';
import { PreviewSummary } from './PreviewSummary';

const KEEP_SCROLL_OFFSET = { disabled: true };

function listItems(t, { rows, removed }) {
  const rowOf = new Map(rows.map((row) => [row.entry, row]));
  const groups = groupByType([...rowOf.keys()]).map(({ type, entries }) => ({
    heading: t(`common.type.${type}`),
    tone: type,
    members: entries.map((entry) => rowOf.get(entry)),
  }));
  const gone = {
    heading: t('import.removed'),
    tone: 'danger',
    members: removed.map((entry) => ({ entry, isRemoved: true })),
  };
  return [...groups, gone].flatMap((group) => (group.members.length > 0 ? [group, ...group.members] : []));
}

export function PreviewList({ plan, result }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [retyping, setRetyping] = useState(null);
  const isReimport = plan.removed.length > 0 || plan.rows.some((row) => row.before);

  const renderItem = ({ item }) => (
    <View style={item.heading ? styles.heading : styles.row}>
      {item.heading ? (
        <Section
          title={item.heading}
          trailing={<Badge tone={item.tone} label={item.members.filter((row) => !row.leftOut).length} />}
        />
      ) : (
        <PreviewRow
          row={item}
          sessions={plan.after.sessions}
          isNew={isReimport && !item.before}
          onToggle={() => plan.choose(item.index, { leftOut: !item.leftOut })}
          onRetype={() => setRetyping(item)}
        />
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={listItems(t, plan)}
        renderItem={renderItem}
        keyExtractor={(item) => item.heading ?? item.entry.id}
        getItemType={(item) => (item.heading ? 'heading' : 'row')}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        ListHeaderComponent={<PreviewSummary plan={plan} result={result} isReimport={isReimport} />}
        contentContainerStyle={styles.list}
      />
      {retyping && (
        <Sheet title={t('import.typeOf', { name: retyping.entry.name })} onClose={() => setRetyping(null)}>
          <ChipGroup
            label={t('timetable.session.type')}
            options={typeOptions(t)}
            value={retyping.entry.type}
            onChange={(type) => {
              plan.choose(retyping.index, { type });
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
  heading: { paddingTop: space.xl },
  row: { paddingTop: space.sm },
}));
