import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { SettingCard } from '@/components/common/SettingCard';
import { useNow } from '@/services/campus/now';
import { useSnapshot } from '@/services/widgets/useSnapshot';
import kinds from '@/widgets/kinds.json';
import { WidgetPreview } from './WidgetPreview';

export function WidgetHelp() {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const now = useNow();
  return (
    <Screen title={t('widgets.title')}>
      <AppText color="muted">{t('widgets.intro')}</AppText>
      {kinds.map((kind) => (
        <Section key={kind.name} title={t(`widgets.names.${kind.name}`)}>
          <WidgetPreview kind={kind} snapshot={snapshot} now={now} />
        </Section>
      ))}
      <Section title={t('widgets.howToAdd')}>
        <SettingCard icon="logo-android" {...t('widgets.android', { returnObjects: true })} />
        <SettingCard icon="logo-apple" {...t('widgets.ios', { returnObjects: true })} />
      </Section>
    </Screen>
  );
}
