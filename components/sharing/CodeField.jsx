import { getStringAsync } from 'expo-clipboard';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import OtpTextInput from 'react-native-otp-textinput';
import { toast } from 'sonner-native';
import { Button } from '@/components/common/Button';
import { Field, useInputStyles } from '@/components/common/Field';
import { themedStyles, useTheme } from '@/context/theme';
import { SHARE_CODE_LENGTH, shareCodeIn } from '@/domain/schemas/share';

// The library throws on Backspace after a cell that was never typed in, so every cell starts as empty text.
class CodeCells extends OtpTextInput {
  constructor(props) {
    super(props);
    this.state.otpText = Array(props.inputCount).fill('');
  }
}

/** A cell for each character. A cell would cut a pasted code to one character, so pasting has a button. */
export function CodeField({ error, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [styles, input] = [useStyles(), useInputStyles()];
  const cells = useRef(null);

  async function paste() {
    const code = shareCodeIn(await getStringAsync().catch(() => ''));
    if (code) cells.current?.setValue(code, true);
    else toast.error(t('sharing.subscribe.nothingToPaste'));
  }

  return (
    <Field
      label={t('sharing.subscribe.code')}
      hint={t('sharing.subscribe.codeHint')}
      error={error}
      trailing={
        <Button kind="text" compact icon="clipboard-outline" label={t('sharing.subscribe.paste')} onPress={paste} />
      }
    >
      <CodeCells
        ref={cells}
        inputCount={SHARE_CODE_LENGTH}
        aria-label={t('sharing.subscribe.code')}
        // Both give Latin letters and digits even where the usual keyboard is a Chinese one.
        keyboardType={process.env.EXPO_OS === 'android' ? 'visible-password' : 'ascii-capable'}
        autoCapitalize="characters"
        tintColor={colors.primary}
        offTintColor={error ? colors.danger : colors.outline}
        containerStyle={styles.cells}
        textInputStyle={[input.box, input.text, styles.cell]}
        handleTextChange={onChange}
      />
    </Field>
  );
}

const useStyles = themedStyles(({ radius, space, type }) => ({
  // Two rows of four: on a phone, eight in a row are each too narrow for a thumb.
  cells: { flexWrap: 'wrap', gap: space.sm },
  cell: {
    flexGrow: 1,
    width: '20%',
    margin: 0,
    paddingHorizontal: 0,
    borderRadius: radius.xs,
    borderBottomWidth: space.xxs,
    fontSize: type.heading.fontSize,
    textTransform: 'uppercase',
  },
}));
