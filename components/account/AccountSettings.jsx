import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/common/Section';
import { SettingCard } from '@/components/common/SettingCard';

const PAGES = [
  { icon: 'key-outline', title: 'account.password.title', route: '/account/password' },
  { icon: 'help-buoy-outline', title: 'account.renew.title', route: '/account/recovery-code' },
  { icon: 'trash-outline', title: 'account.delete.title', route: '/account/delete' },
];

export function AccountSettings() {
  const { t } = useTranslation();
  return (
    <Section title={t('me.account')}>
      {PAGES.map(({ icon, title, route }) => (
        <SettingCard key={route} icon={icon} title={t(title)} onPress={() => router.push(route)} />
      ))}
    </Section>
  );
}
