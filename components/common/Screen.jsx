import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/context/theme';
import { goBack } from '@/helpers/goBack';
import { AppText } from './AppText';
import { Body } from './Body';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { Page } from './Page';

/**
 * A screen above the tabs: a back button, a title, `actions`, and a `footer` that stays in view.
 * Its children scroll in a Body unless `scroll` is false.
 */
export function Screen({ title, actions, below, footer, scroll = true, wide, onBack = goBack, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <Header below={below}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
        <AppText variant="heading" role="heading" aria-level={1} numberOfLines={2} grow>
          {title}
        </AppText>
        {actions}
      </Header>
      {scroll ? <Body wide={wide}>{children}</Body> : <View style={styles.fill}>{children}</View>}
      <View style={[footer && styles.footerBand, { paddingBottom: bottom }]}>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Page>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  fill: { flex: 1 },
  footerBand: { backgroundColor: colors.header, borderTopWidth: space.hair, borderTopColor: colors.border },
  footer: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
