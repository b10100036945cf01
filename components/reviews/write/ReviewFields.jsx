import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/common/ChoiceField';
import { FormField } from '@/components/common/FormField';
import { themedStyles } from '@/context/theme';
import { ASSESSMENTS } from '@/domain/schemas/elective';
import { SCORES } from '@/domain/schemas/review';
import { assessmentName } from '../scores';
import { AdviceField } from './AdviceField';
import { ScoreField } from './ScoreField';
import { TeacherField } from './TeacherField';
import { TermField } from './TermField';

/** Every keystroke saves a draft and so redraws the screen, which the memo keeps from redrawing all the fields. */
export const ReviewFields = memo(function ReviewFields({ form, elective, anchors }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const term = useWatch({ control: form.control, name: 'term' });
  const field = (name, as, props) => <FormField key={name} form={form} name={name} as={as} {...props} />;
  const assessments = ASSESSMENTS.map((value) => ({ value, label: assessmentName(t, value) }));
  return (
    <>
      <Card style={styles.group}>
        {field('term', TermField)}
        {field('teacher', TeacherField, { elective, term })}
      </Card>
      <Card style={styles.group}>{SCORES.map((score) => field(score, ScoreField, { score }))}</Card>
      <Card style={styles.group}>
        {field('assessment', ChoiceField, { label: t('reviews.fields.assessment'), options: assessments })}
        <View ref={anchors.anchor('advice')}>{field('advice', AdviceField, anchors.holdWhileFocused('advice'))}</View>
      </Card>
    </>
  );
});

const useStyles = themedStyles(({ space }) => ({ group: { gap: space.lg } }));
