import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/Screen';
import { SettingCard } from '@/components/common/SettingCard';

const TOPICS = {
  device: 'phone-portrait-outline',
  portal: 'key-outline',
  reading: 'newspaper-outline',
  account: 'person-circle-outline',
  writing: 'create-outline',
  sharing: 'share-social-outline',
  deletion: 'trash-outline',
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('me.privacy.title')}>
      {Object.entries(TOPICS).map(([topic, icon]) => (
        <SettingCard
          key={topic}
          icon={icon}
          title={t(`me.privacy.${topic}.title`)}
          text={t(`me.privacy.${topic}.text`)}
        />
      ))}
    </Screen>
  );
}
