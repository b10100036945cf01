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
export function VisitStatus({ state: { phase, step, notice }, byHand, onByHand, onReadPage, onFetchAgain, onRestart }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = `portal.${byHand && (phase === 'signIn' || phase === 'browsing') ? 'byHand' : 'phase'}.${phase}`;
  const title = t(phase === 'fetching' ? `portal.step.${step}` : `${words}.title`);
  const remedies = {
    signedOut: { label: t('portal.signInAgain'), onPress: onRestart },
    noAnswer: { label: t('common.retry'), onPress: onFetchAgain },
  };
  return (
    <View style={styles.band}>
      <Column gap="sm" style={styles.content}>
        {notice && <Banner text={t(`import.problem.${notice}`)} action={remedies[notice]} />}
        {notice !== 'signedOut' && (
          <Row gap="md" role="status">
            <Icon name={ICONS[phase]} size="iconLarge" color="primary" />
            <Column gap="xxs" grow>
              <AppText variant="label">{title}</AppText>
              <AppText variant="caption" color="muted">
                {t(`${words}.text`)}
              </AppText>
            </Column>
          </Row>
        )}
        {phase === 'signIn' && (
          <Button
            compact
            kind="text"
            label={t(byHand ? 'portal.byHand.stop' : 'portal.byHand.start')}
            onPress={() => onByHand(!byHand)}
          />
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
        {phase === 'browsing' && (
          <Button
            compact
            kind={byHand ? 'filled' : 'soft'}
            icon="scan-outline"
            label={t('portal.readPage')}
            onPress={onReadPage}
          />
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
