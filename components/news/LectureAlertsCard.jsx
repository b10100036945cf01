import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { SettingCard } from '@/components/common/SettingCard';
import { useLectureAlerts } from '@/services/push/alertStore';
import { switchLectureAlerts } from '@/services/push/lectureAlerts';

export function LectureAlertsCard() {
  const { t } = useTranslation();
  const { enabled, problem } = useLectureAlerts();
  const switching = useMutation({ mutationFn: switchLectureAlerts });

  return (
    <SettingCard
      icon="mic-outline"
      title={t('news.alerts.title')}
      text={t('news.alerts.text')}
      value={enabled}
      onValueChange={(wanted) => switching.mutate(wanted)}
      disabled={switching.isPending}
    >
      {problem && <Banner tone="danger" icon="notifications-off-outline" text={t(`news.alerts.problem.${problem}`)} />}
    </SettingCard>
  );
}
