import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useInputStyles } from '@/components/common/Field';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { themedStyles, useTheme } from '@/context/theme';
import { MAX_QUERY_LENGTH } from '@/domain/electives/text/textIndex';

export function SearchBox({ label, placeholder = label, value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { text } = useInputStyles();
  const input = useRef(null);
  const clear = () => {
    onChange('');
    input.current.focus();
  };
  return (
    <View style={styles.box}>
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        // Pinyin and course codes are not words to be corrected.
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[text, styles.input, value !== '' && styles.clearable]}
      />
      <Icon name="search" style={styles.glass} />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('electives.clearSearch')}
          style={styles.clear}
          onPress={clear}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  box: { flex: 1, justifyContent: 'center' },
  input: {
    minHeight: size.touch,
    paddingLeft: size.touch - space.xs,
    paddingRight: space.md,
    borderRadius: radius.round,
    borderWidth: space.hair,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  clearable: { paddingRight: size.touch },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
