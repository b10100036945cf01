import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { useAccount } from '@/context/AccountProvider';
import { MAX_SUBSCRIPTIONS, useSubscriptions } from '@/services/sharing/subscriptions';
import { SubscribeForm } from './SubscribeForm';
import { SubscriptionCard } from './SubscriptionCard';
import { SyncNotice } from './SyncNotice';

function CodeEntry({ isFull }) {
  const { t } = useTranslation();
  const { ready, user } = useAccount();
  // A new key gives an empty form for the next code.
  const [round, setRound] = useState(0);
  if (!user) return ready && <SignInPrompt message={t('sharing.subscribe.signIn')} />;
  if (isFull) return <Banner tone="neutral" text={t('sharing.subscribe.full', { limit: MAX_SUBSCRIPTIONS })} />;
  return <SubscribeForm key={round} onSubscribed={() => setRound(round + 1)} />;
}

export function SubscribeScreen() {
  const { t } = useTranslation();
  const subscriptions = useSubscriptions();
  return (
    <Screen title={t('sharing.subscribe.title')}>
      <AppText color="muted">{t('sharing.subscribe.explanation')}</AppText>
      <CodeEntry isFull={subscriptions.length >= MAX_SUBSCRIPTIONS} />
      {subscriptions.length > 0 && (
        <Section title={t('sharing.subscribe.list')}>
          <SyncNotice />
          {subscriptions.map((subscription) => (
            <SubscriptionCard key={subscription.code} {...subscription} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
