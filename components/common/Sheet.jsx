import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/context/theme';
import { useIsWide } from '@/helpers/useIsWide';
import { AppText } from './AppText';
import { Body } from './Body';
import { IconButton } from './IconButton';
import { Row } from './Stack';

/** A bottom sheet, shown while it is mounted; a dialog on a wide window. Android's back button calls `onClose`. */
export function Sheet({ title, onClose, actions, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  // A modal stands above every screen, so it would hide one that opens over its own, such as sign-in.
  const isInFront = useIsFocused();
  return (
    <Modal
      visible={isInFront}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isWide && styles.centred, { paddingTop: top }]}>
        <Pressable aria-hidden tabIndex={-1} style={styles.outside} onPress={onClose} />
        <View style={[styles.sheet, isWide ? styles.dialog : { paddingBottom: bottom }]}>
          <Row style={styles.titleRow}>
            <AppText variant="heading" role="heading" aria-level={2} grow>
              {title}
            </AppText>
            {actions}
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <Body contentStyle={styles.body}>{children}</Body>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center' },
  outside: { position: 'absolute', inset: 0 },
  sheet: {
    width: '100%',
    maxWidth: size.sheet,
    maxHeight: '92%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.background,
  },
  dialog: { borderRadius: radius.xl },
  titleRow: { padding: space.sm, paddingLeft: space.lg },
  body: { paddingTop: space.xs, paddingBottom: space.lg },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));
