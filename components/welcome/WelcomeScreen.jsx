import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { Body } from '@/components/common/Body';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { MeButton } from '@/components/common/MeButton';
import { Page } from '@/components/common/Page';
import { Column } from '@/components/common/Stack';
import { themedStyles } from '@/context/theme';
import { useCampus } from '@/services/campus/campusStore';
import { WeekPicture } from './WeekPicture';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const campus = useCampus();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <Header style={styles.header}>
        <AppText variant="subheading" color="primary" grow>
          {campus.name}
        </AppText>
        <MeButton />
      </Header>
      <Body style={{ marginBottom: bottom }} contentStyle={styles.body}>
        <WeekPicture />
        <Column gap="sm">
          <AppText variant="display" role="heading" aria-level={1} centered>
            {t('timetable.welcome.title')}
          </AppText>
          <AppText color="muted" centered>
            {t('timetable.welcome.text')}
          </AppText>
        </Column>
        <Column>
          <Button label={t('timetable.welcome.import')} onPress={() => router.push('/semester?then=import')} />
          <Button label={t('timetable.welcome.blank')} kind="outlined" onPress={() => router.push('/semester')} />
          <AppText variant="caption" color="muted" centered>
            {t('timetable.welcome.privacy')}
          </AppText>
        </Column>
      </Body>
    </Page>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  header: { paddingLeft: space.lg },
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xxl,
    maxWidth: size.listPane + space.xxl,
    padding: space.xl,
  },
}));
