import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { themedStyles } from '@/context/theme';
import { STEPS } from '@/portal/webview/messages';

const ICONS = { opening: 'globe-outline', signIn: 'shield-checkmark', fetching: 'sync', browsing: 'compass-outline' };

/** Under the portal's page: what is happening, and what the student can do about it. */
export function VisitStatus({ state: { phase, step, notice }, onReadPage, onRestart }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(phase === 'fetching' ? `portal.step.${step}` : `portal.phase.${phase}.title`);
  return (
    <View style={styles.band}>
      <Column style={styles.content}>
        {notice && <Banner text={t(`portal.problem.${notice}`)} />}
        {notice !== 'signedOut' && (
          <Row gap="md" role="status">
            <Icon name={ICONS[phase]} size="iconLarge" color="primary" />
            <Column gap="xxs" grow>
              <AppText variant="label">{title}</AppText>
              <AppText variant="caption" color="muted">
                {t(`portal.phase.${phase}.text`)}
              </AppText>
            </Column>
          </Row>
        )}
        {phase === 'fetching' && (
          <View>
            <ProgressBar
              aria-label={title}
              progress={(STEPS.indexOf(step) + 1) / (STEPS.length + 1)}
              style={styles.bar}
            />
          </View>
        )}
        {notice === 'signedOut' && <Button compact label={t('portal.signInAgain')} onPress={onRestart} />}
        {phase === 'browsing' && (
          <Button compact kind="soft" icon="scan-outline" label={t('portal.readPage')} onPress={onReadPage} />
        )}
      </Column>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  band: { borderTopWidth: space.hair, borderTopColor: colors.border, backgroundColor: colors.header },
  content: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  bar: { height: size.dot, borderRadius: radius.round },
}));
