import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Column, Row } from '@/components/common/Stack';
import { themedStyles } from '@/context/theme';

/** Says whose page is on show. The host is never cut short, since its end is what tells a look-alike apart. */
export function HostBar({ place, onBack, onRestart, onChangeAddress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.bar, !place.encrypted && styles.warning]}>
      {onBack && <IconButton icon="arrow-back" label={t('portal.pageBack')} onPress={onBack} />}
      <Row style={styles.place} role="status">
        <Icon name={place.encrypted ? 'lock-closed' : 'warning'} color={place.encrypted ? 'success' : 'warning'} />
        <Column gap="hair" grow>
          <AppText variant="label">{place.host}</AppText>
          <AppText variant="caption" color={place.encrypted ? 'muted' : 'warning'}>
            {t(place.encrypted ? 'portal.encrypted' : 'portal.notEncrypted')}
          </AppText>
        </Column>
      </Row>
      {onChangeAddress && (
        <IconButton icon="create-outline" label={t('portal.changeAddress')} onPress={onChangeAddress} />
      )}
      <IconButton icon="log-out-outline" label={t('portal.restart')} onPress={onRestart} />
    </Row>
  );
}

const useStyles = themedStyles(({ colors, space, tones }) => ({
  bar: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: space.hair,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  warning: { backgroundColor: tones.warning.soft },
  place: { flex: 1, paddingLeft: space.sm },
}));
