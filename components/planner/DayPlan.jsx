import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { itemsOn, overlapsClass } from '@/domain/planner/dayPlan';
import { itemSpan } from '@/domain/planner/spans';
import { classesOn } from '@/domain/timetable/classesOn';
import { usePlanItems } from '@/services/planner/planStore';
import { useCalendar } from '@/services/timetable/calendar';
import { PlanItemCard } from './PlanItemCard';
import { PlanItemSheet } from './PlanItemSheet';

/** A date's plan items, for the Today tab. */
export function DayPlan({ date }) {
  const { t } = useTranslation();
  const items = itemsOn(usePlanItems(), date);
  const classes = classesOn(useCalendar(), date);
  const [opened, setOpened] = useState(null);
  const openPlanner = () => router.navigate({ pathname: '/planner', params: { date } });
  return (
    <Section
      title={t('planner.dayPlan.title')}
      trailing={<Button kind="text" compact label={t('planner.dayPlan.open')} onPress={openPlanner} />}
    >
      {items.length === 0 && <AppText color="muted">{t('planner.dayPlan.empty')}</AppText>}
      {items.map((item) => (
        <PlanItemCard
          key={item.id}
          item={item}
          overlapsClass={overlapsClass(classes, itemSpan(item))}
          onOpen={setOpened}
        />
      ))}
      {opened && <PlanItemSheet item={opened} onClose={() => setOpened(null)} />}
    </Section>
  );
}
