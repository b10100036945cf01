import { useTranslation } from 'react-i18next';
import { AgendaCard } from '@/components/common/AgendaCard';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { IconButton } from '@/components/common/IconButton';
import { IconLine } from '@/components/common/IconLine';
import { Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { themedStyles } from '@/context/theme';
import { placeInTask } from '@/domain/planner/plan';
import { timePart } from '@/domain/time/clock';
import { joinFacts } from '@/helpers/format';
import { saveItems, usePlan } from '@/services/planner/planStore';
import { CATEGORY_ICONS } from './categoryIcons';
import { reminderLabel, useRemindersBlocked } from './ReminderField';

/** One plan item, to tick off or to open. `grip` stands at its end. */
export function PlanItemCard({ item, overlapsClass, onOpen, grip }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const blocked = useRemindersBlocked();
  const part = usePlan((plan) => item.parentTaskId && t('planner.item.part', placeInTask(plan, item)));
  const { title, category, reminderMin, done } = item;
  return (
    <AgendaCard start={timePart(item.start)} end={timePart(item.end)} past={done} edge="neutral" style={styles.card}>
      <Row gap="xxs">
        <IconButton
          role="checkbox"
          aria-checked={done}
          label={t('planner.item.done', { title })}
          icon={done ? 'checkmark-circle' : 'ellipse-outline'}
          color={done ? 'success' : 'muted'}
          onPress={() => saveItems([{ ...item, done: !done }])}
        />
        <Touchable style={styles.words} onPress={() => onOpen(item)}>
          <AppText variant="subheading" color={done ? 'muted' : 'text'} style={done && styles.done}>
            {title}
          </AppText>
          <IconLine icon={CATEGORY_ICONS[category]} text={joinFacts(t(`planner.category.${category}`), part)} />
          {reminderMin !== null && !done && (
            <IconLine
              icon={blocked ? 'notifications-off-outline' : 'notifications-outline'}
              text={blocked ? t('planner.reminders.off') : reminderLabel(t, reminderMin)}
            />
          )}
          {overlapsClass && <Badge tone="warning" icon="warning" label={t('planner.refusal.overlapsClass')} />}
        </Touchable>
        {grip}
      </Row>
    </AgendaCard>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  card: { paddingVertical: 0, paddingHorizontal: space.xs },
  words: { flex: 1, gap: space.xxs, minHeight: size.touch, paddingVertical: space.md },
  done: { textDecorationLine: 'line-through' },
}));
