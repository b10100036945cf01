import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ChoiceField } from '@/components/common/ChoiceField';
import { FormField } from '@/components/common/FormField';
import { NotFound } from '@/components/common/NotFound';
import { Screen } from '@/components/common/Screen';
import { SelectField } from '@/components/common/SelectField';
import { Row } from '@/components/common/Stack';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { sessionSchema } from '@/domain/schemas/timetable';
import { WEEKDAYS } from '@/domain/time/dates';
import { conflictsWith } from '@/domain/timetable/conflicts';
import { entriesOf } from '@/domain/timetable/entries';
import { range } from '@/domain/timetable/numbers';
import { joinFacts, shortWeekday } from '@/helpers/format';
import { goBack } from '@/helpers/goBack';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { saveSession, useSemester } from '@/services/timetable/timetableStore';
import { typeOptions } from './TypeBadge';
import { WeeksField } from './WeeksField';

function newSession({ semester, like, weekday, period }) {
  const startPeriod = period || 1;
  return {
    name: like?.name ?? '',
    type: like?.type ?? 'theory',
    weekday: weekday || 1,
    startPeriod,
    endPeriod: Math.min(startPeriod + 1, semester.bells.length),
    weeks: like?.weeks.length ? like.weeks : range(1, semester.weekCount),
    location: like?.location ?? '',
    teacher: like?.teacher ?? '',
    notes: '',
  };
}

function OverlapWarning({ form, sessions }) {
  const { t } = useTranslation();
  const names = conflictsWith(useWatch({ control: form.control }), sessions);
  if (names.length === 0) return null;
  return (
    <Banner
      icon="warning"
      title={t('timetable.overlapsNamed', { name: names.join(', ') })}
      text={t('timetable.session.overlapAllowed')}
    />
  );
}

function SessionForm({ semester, initial }) {
  const { t } = useTranslation();
  const { weekCount, bells } = semester;
  const form = useSchemaForm(sessionSchema({ weekCount, periodCount: bells.length }), initial);
  const { question, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const field = (name) => ({ form, name, label: t(`timetable.session.${name}`) });
  const periodsBy = (edge) =>
    bells.map((bell, index) => ({ value: index + 1, label: joinFacts(index + 1, bell[edge]) }));

  // Until the student picks an end, the session keeps its length.
  const hasChosenEnd = useRef(false);
  function moveEndAlong(startPeriod) {
    if (hasChosenEnd.current) return form.trigger('endPeriod');
    form.setValue('endPeriod', Math.min(startPeriod + initial.endPeriod - initial.startPeriod, bells.length));
  }

  function save(fields) {
    saveSession(semester.id, { ...initial, ...fields });
    allowLeaving();
    goBack();
  }

  return (
    <Screen
      title={t(initial.id ? 'timetable.session.edit' : 'timetable.session.add')}
      footer={<Button label={t('common.save')} onPress={form.handleSubmit(save)} />}
    >
      <FormField {...field('name')} />
      <FormField {...field('type')} as={ChoiceField} options={typeOptions(t)} />
      <FormField
        {...field('weekday')}
        as={ChoiceField}
        options={WEEKDAYS.map((value) => ({ value, label: shortWeekday(t, value) }))}
      />
      <Row gap="md" align="flex-start">
        <FormField
          {...field('startPeriod')}
          as={SelectField}
          options={periodsBy('start')}
          onChanged={moveEndAlong}
          grow
        />
        <FormField
          {...field('endPeriod')}
          as={SelectField}
          options={periodsBy('end')}
          onChanged={() => (hasChosenEnd.current = true)}
          grow
        />
      </Row>
      <FormField form={form} name="weeks" as={WeeksField} weekCount={weekCount} />
      <OverlapWarning form={form} sessions={semester.sessions} />
      <FormField {...field('location')} />
      <FormField {...field('teacher')} />
      <FormField {...field('notes')} multiline />
      {question}
    </Screen>
  );
}

export function SessionEditor({ semesterId, sessionId, likeId, weekday, period }) {
  const semester = useSemester(semesterId);
  if (!semester) return <NotFound />;
  const find = (wanted) => entriesOf(semester).find(({ id }) => id === wanted);
  const initial = sessionId ? find(sessionId) : newSession({ semester, like: find(likeId), weekday, period });
  return initial ? <SessionForm semester={semester} initial={initial} /> : <NotFound />;
}
