import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { FormRefusal } from '@/components/backend/FormRefusal';
import { useSubmit } from '@/components/backend/useSubmit';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ChoiceField } from '@/components/common/ChoiceField';
import { FormField } from '@/components/common/FormField';
import { Sheet } from '@/components/common/Sheet';
import { useDiscardQuestion } from '@/components/common/useDiscardGuard';
import { REPORT_REASONS, reportSchema } from '@/domain/schemas/review';
import { optionsOf } from '@/helpers/format';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { discardReport, reportReview, unsentReport } from '@/services/reviews/reactions';

export function ReportSheet({ review, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(reportSchema, unsentReport(review) ?? { reason: null, note: '' });
  const { mayDiscard, question } = useDiscardQuestion(form.watch('note') !== '');
  const submit = useSubmit(form, async (report) => {
    await reportReview(review, report);
    onClose();
    toast.success(t('reviews.report.done'));
  });

  async function giveUp() {
    if (!(await mayDiscard())) return;
    discardReport(review);
    onClose();
  }

  return (
    <Sheet
      title={t('reviews.report.title')}
      onClose={giveUp}
      footer={<Button label={t('reviews.report.action')} {...submit} />}
    >
      <AppText color="muted">{t('reviews.report.text')}</AppText>
      <FormField
        form={form}
        name="reason"
        as={ChoiceField}
        label={t('reviews.report.reason')}
        options={optionsOf(t, 'reviews.report.reasons', REPORT_REASONS)}
      />
      <FormField form={form} name="note" label={t('reviews.report.note')} multiline />
      <FormRefusal form={form} />
      {question}
    </Sheet>
  );
}
