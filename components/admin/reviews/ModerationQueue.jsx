import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { AppText } from '@/components/common/AppText';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FormField } from '@/components/common/FormField';
import { hidingSchema } from '@/domain/schemas/review';
import { optionsOf } from '@/helpers/format';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { hideReview } from '@/services/admin/changes';
import { useAdminList } from '@/services/admin/reads';
import { AdminList } from '../AdminList';
import { FormSheet } from '../FormSheet';
import { ModeratedReview } from './ModeratedReview';

const VIEWS = ['waiting', 'all', 'hidden'];

function HideSheet({ review, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(hidingSchema, { reason: '' });

  async function hide({ reason }) {
    await hideReview(review.id, reason);
    toast.success(t('admin.reviews.hidden'));
  }

  return (
    <FormSheet
      title={t('admin.reviews.hideTitle')}
      action={t('admin.reviews.hide')}
      form={form}
      onSubmit={hide}
      onClose={onClose}
    >
      <AppText color="muted" numberOfLines={4}>
        {review.advice}
      </AppText>
      <FormField
        form={form}
        name="reason"
        multiline
        label={t('admin.reviews.reason')}
        hint={t('admin.reviews.reasonHint')}
      />
    </FormSheet>
  );
}

export function ModerationQueue() {
  const { t } = useTranslation();
  const [view, setView] = useState(VIEWS[0]);
  const [hiding, setHiding] = useState(null);
  return (
    <>
      <AdminList
        read={useAdminList('reviews', { view })}
        renderItem={(review) => <ModeratedReview review={review} onHide={() => setHiding(review)} />}
        empty={{
          icon: 'checkmark-done-outline',
          title: t(`admin.reviews.empty.${view}`),
          text: t('admin.reviews.emptyText'),
        }}
      >
        <ChipGroup
          label={t('admin.show')}
          options={optionsOf(t, 'admin.reviews.views', VIEWS)}
          value={view}
          onChange={setView}
        />
      </AdminList>
      {hiding && <HideSheet review={hiding} onClose={() => setHiding(null)} />}
    </>
  );
}
