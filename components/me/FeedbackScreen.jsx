import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { useAccount } from '@/context/AccountProvider';
import { feedbackFormSchema, MAX_FEEDBACK_LENGTH } from '@/domain/schemas/feedback';
import { validate } from '@/domain/schemas/validate';
import { formatProblem } from '@/helpers/format';
import { explainError } from '@/services/backend/explainError';
import { sendFeedback, useFeedbackDraft, useWaitingFeedback } from '@/services/feedback/feedback';

/** The field is the draft itself, so the text survives leaving, signing in and a refusal. */
export function FeedbackScreen() {
  const { t } = useTranslation();
  const { user, requireSignIn } = useAccount();
  const { text, setText, refusal } = useFeedbackDraft();
  const waiting = useWaitingFeedback();
  const [stage, setStage] = useState('writing');
  const { value, problems } = validate(feedbackFormSchema, { text });
  const isTooLong = text.trim().length > MAX_FEEDBACK_LENGTH;

  async function submit() {
    if (problems) return setStage('correcting');
    if (!requireSignIn()) return;
    setStage('sending');
    const { outcome } = await sendFeedback(value.text, t('me.feedback.title'));
    setStage('writing');
    if (outcome === 'sent') toast.success(t('me.feedback.sent'));
  }

  return (
    <Screen
      title={t('me.feedback.title')}
      footer={
        <Button
          label={t(user ? 'me.feedback.send' : 'me.feedback.signInToSend')}
          busy={stage === 'sending'}
          onPress={submit}
        />
      }
    >
      {refusal && (
        <Banner tone="danger" icon="alert-circle" title={t('me.feedback.refused')} text={explainError(refusal, t)} />
      )}
      <TextField
        label={t('me.feedback.label')}
        hint={t('me.feedback.hint')}
        multiline
        value={text}
        onChange={setText}
        error={problems && (stage === 'correcting' || isTooLong) ? formatProblem(t, problems.text) : undefined}
        trailing={
          <AppText variant="caption" color={isTooLong ? 'danger' : 'muted'}>
            {`${text.trim().length} / ${MAX_FEEDBACK_LENGTH}`}
          </AppText>
        }
      />
      {waiting.map((feedback) => (
        <Card key={feedback.id} flat>
          <Badge icon="time-outline" label={t('me.feedback.waiting')} />
          <AppText color="muted">{feedback.text}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
