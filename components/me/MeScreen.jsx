import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AccountCard } from '@/components/account/AccountCard';
import { AccountSettings } from '@/components/account/AccountSettings';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { SettingCard } from '@/components/common/SettingCard';
import { useAccount } from '@/context/AccountProvider';
import { DisplaySettings } from './DisplaySettings';

// A page's name is both its route and its key in the locale.
const ICONS = {
  admin: 'shield-checkmark-outline',
  semesters: 'calendar-outline',
  share: 'share-social-outline',
  subscribe: 'people-outline',
  widgets: 'apps-outline',
  notifications: 'notifications-outline',
  feedback: 'chatbubble-ellipses-outline',
  privacy: 'lock-closed-outline',
};

function PageLink({ page }) {
  const { t } = useTranslation();
  return <SettingCard icon={ICONS[page]} title={t(`me.${page}.title`)} onPress={() => router.push(`/${page}`)} />;
}

export function MeScreen() {
  const { t } = useTranslation();
  const { user, isAdmin } = useAccount();
  return (
    <Screen title={t('common.me')}>
      <AccountCard />
      {isAdmin && <PageLink page="admin" />}
      <Section title={t('common.tabs.timetable')}>
        <PageLink page="semesters" />
        <PageLink page="share" />
        <PageLink page="subscribe" />
        <PageLink page="widgets" />
      </Section>
      <Section title={t('me.settings')}>
        <PageLink page="notifications" />
        <DisplaySettings />
      </Section>
      <Section title={t('me.about')}>
        <PageLink page="feedback" />
        <PageLink page="privacy" />
      </Section>
      {user && <AccountSettings />}
    </Screen>
  );
}
