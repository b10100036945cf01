import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { WeekGrid } from '@/components/timetable/WeekGrid';
import { WeekSwitcher } from '@/components/timetable/WeekSwitcher';
import { themedStyles } from '@/context/theme';
import { nearestWeek } from '@/domain/timetable/semester';
import { getToday } from '@/services/campus/now';
import { subscribe } from '@/services/sharing/subscriptions';
import { SemesterSummary } from './SemesterSummary';
import { useAction } from './useAction';

/** A shared timetable, before subscribing to it. Its id is its code. */
export function PreviewSheet({ semester, onClose, onSubscribed }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [week, setWeek] = useState(nearestWeek(semester, getToday()));
  const { run, busy, failure } = useAction();
  const accept = () => run(() => subscribe(semester.id).then(onSubscribed));
  return (
    <Sheet
      title={t('sharing.subscribe.preview')}
      onClose={onClose}
      footer={
        <>
          {failure && <Banner tone="danger" icon="alert-circle" text={failure} />}
          <Button label={t('sharing.subscribe.action')} busy={busy} onPress={accept} />
        </>
      }
    >
      <SemesterSummary semester={semester} />
      <View style={styles.edgeToEdge}>
        <WeekSwitcher semester={semester} week={week} onChange={setWeek} />
        <WeekGrid semester={semester} week={week} scroll={false} />
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles(({ space }) => ({ edgeToEdge: { marginHorizontal: -space.lg } }));
