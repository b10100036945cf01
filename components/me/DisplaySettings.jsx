import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/common/ChipGroup';
import { SettingCard } from '@/components/common/SettingCard';
import { optionsOf } from '@/helpers/format';
import { APPEARANCES, LANGUAGES, useSettings } from '@/services/settings';

function Choice({ setting, icon, values }) {
  const { t } = useTranslation();
  const title = t(`me.${setting}.title`);
  return (
    <SettingCard icon={icon} title={title}>
      <ChipGroup
        label={title}
        options={optionsOf(t, `me.${setting}`, values)}
        value={useSettings((settings) => settings[setting])}
        onChange={(value) => useSettings.setState({ [setting]: value })}
      />
    </SettingCard>
  );
}

export function DisplaySettings() {
  const { t } = useTranslation();
  return (
    <>
      <Choice setting="appearance" icon="contrast-outline" values={APPEARANCES} />
      <SettingCard
        icon="eye-outline"
        title={t('me.colourBlind')}
        value={useSettings((settings) => settings.colourBlind)}
        onValueChange={(colourBlind) => useSettings.setState({ colourBlind })}
      />
      <Choice setting="language" icon="language-outline" values={LANGUAGES} />
    </>
  );
}
