import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { DateField } from '@/components/common/DateField';
import { FormField } from '@/components/common/FormField';
import { NumberField } from '@/components/common/NumberField';
import { inviteSchema } from '@/domain/schemas/account';
import { calendarDate } from '@/domain/schemas/fields';
import { instantOf } from '@/domain/time/campusTime';
import { momentOf } from '@/domain/time/clock';
import { plusDays } from '@/domain/time/dates';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { issueInvite } from '@/services/admin/changes';
import { getCampus } from '@/services/campus/campusStore';
import { getToday } from '@/services/campus/now';
import { FormSheet } from '../FormSheet';

const USUAL_USES = 50;
const USUAL_DAYS = 30;

const formSchema = v.object({ maxUses: inviteSchema.entries.maxUses, lastDay: calendarDate });

const endOf = (date) => new Date(instantOf(momentOf(date, '23:59'), getCampus().timeZone)).toISOString();

export function InviteSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(formSchema, { maxUses: USUAL_USES, lastDay: plusDays(getToday(), USUAL_DAYS) });
  return (
    <FormSheet
      title={t('admin.invites.add')}
      action={t('admin.invites.issue')}
      form={form}
      onSubmit={({ maxUses, lastDay }) => issueInvite({ maxUses, expiresAt: endOf(lastDay) })}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="maxUses"
        as={NumberField}
        label={t('admin.invites.maxUses')}
        hint={t('admin.invites.maxUsesHint')}
      />
      <FormField form={form} name="lastDay" as={DateField} label={t('admin.invites.lastDay')} minDate={getToday()} />
    </FormSheet>
  );
}
