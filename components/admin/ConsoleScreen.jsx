import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Body } from '@/components/common/Body';
import { Screen } from '@/components/common/Screen';
import { SettingCard } from '@/components/common/SettingCard';
import { SplitView } from '@/components/common/SplitView';
import { useIsWide } from '@/helpers/useIsWide';
import { useAdminList } from '@/services/admin/reads';
import { AdminGate } from './AdminGate';
import { ElectiveList } from './catalogue/ElectiveList';
import { FeedbackInbox } from './FeedbackInbox';
import { InviteList } from './invites/InviteList';
import { ArticleList } from './news/ArticleList';
import { ModerationQueue } from './reviews/ModerationQueue';
import { ShiftList } from './shifts/ShiftList';

const SECTIONS = [
  { name: 'news', icon: 'newspaper-outline', Content: ArticleList },
  { name: 'catalogue', icon: 'library-outline', Content: ElectiveList },
  { name: 'reviews', icon: 'flag-outline', Content: ModerationQueue },
  { name: 'shifts', icon: 'swap-horizontal-outline', Content: ShiftList },
  { name: 'feedback', icon: 'chatbox-ellipses-outline', Content: FeedbackInbox },
  { name: 'invites', icon: 'key-outline', Content: InviteList },
];

function Menu({ open, onChoose }) {
  const { t } = useTranslation();
  const waiting = useAdminList('reviews', { view: 'waiting' }).data?.pages[0].waiting;
  const summaryOf = (name) =>
    name === 'reviews' && waiting > 0 ? t('admin.reviews.waiting', { count: waiting }) : t(`admin.${name}.summary`);
  return (
    <Body>
      {SECTIONS.map(({ name, icon }) => (
        <SettingCard
          key={name}
          icon={icon}
          title={t(`admin.${name}.title`)}
          text={summaryOf(name)}
          selected={name === open?.name}
          onPress={() => onChoose(name)}
        />
      ))}
    </Body>
  );
}

/** The menu beside a section on a wide window; on a narrow one, either of them. */
export function ConsoleScreen({ section }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const open = SECTIONS.find(({ name }) => name === section) ?? (isWide ? SECTIONS[0] : null);
  const choose = (name) => (isWide ? router.setParams({ section: name }) : router.push(`/admin?section=${name}`));
  const menu = <Menu open={open} onChoose={choose} />;
  const content = open && <open.Content />;
  return (
    <AdminGate>
      <Screen title={open && !isWide ? t(`admin.${open.name}.title`) : t('admin.title')} scroll={false}>
        <SplitView list={isWide ? menu : (content ?? menu)} detail={content} />
      </Screen>
    </AdminGate>
  );
}
