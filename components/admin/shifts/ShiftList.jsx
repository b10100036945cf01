import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconLine } from '@/components/common/IconLine';
import { Row } from '@/components/common/Stack';
import { describeShift } from '@/components/timetable/describeShift';
import { formatMonth, joinFacts } from '@/helpers/format';
import { withdrawShift } from '@/services/admin/changes';
import { useAdminList } from '@/services/admin/reads';
import { ActionButton } from '../ActionButton';
import { AdminList } from '../AdminList';
import { ShiftSheet } from './ShiftSheet';

function ShiftCard({ shift, onEdit }) {
  const { t } = useTranslation();
  const sentence = describeShift(t, shift);
  return (
    <Card edge={shift.toDate ? 'warning' : 'success'} role="group" aria-label={sentence}>
      <AppText variant="subheading">{sentence}</AppText>
      <IconLine icon="calendar-outline" text={joinFacts(formatMonth(t, shift.fromDate), shift.note)} />
      <Row wrap>
        <Button kind="soft" compact label={t('common.edit')} onPress={onEdit} />
        <ActionButton
          kind="text"
          tone="danger"
          label={t('admin.shifts.withdraw')}
          question={{ title: t('admin.shifts.withdrawTitle'), text: t('admin.shifts.withdrawText') }}
          run={() => withdrawShift(shift.id)}
          done={t('admin.shifts.withdrawn')}
        />
      </Row>
    </Card>
  );
}

export function ShiftList() {
  const { t } = useTranslation();
  const read = useAdminList('shifts', {}, '/shifts');
  const [editing, setEditing] = useState(null);
  return (
    <>
      <AdminList
        read={read}
        items={[...read.items].sort((a, b) => b.fromDate.localeCompare(a.fromDate))}
        renderItem={(shift) => <ShiftCard shift={shift} onEdit={() => setEditing(shift)} />}
        empty={{ icon: 'swap-horizontal-outline', title: t('admin.shifts.empty'), text: t('admin.shifts.emptyText') }}
      >
        <Row>
          <Button compact icon="add" label={t('admin.shifts.add')} onPress={() => setEditing({})} />
        </Row>
      </AdminList>
      {editing && <ShiftSheet shift={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
