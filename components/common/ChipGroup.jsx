import { View } from 'react-native';
import { themedStyles } from '@/context/theme';
import { Chip } from './Chip';

/** Options `{ value, label, ...chip props }` as chips: one of them, or with `multiple` an array of them. */
export function ChipGroup({ label, options, value, onChange, multiple }) {
  const styles = useStyles();
  const toggled = (choice) => (value.includes(choice) ? value.filter((other) => other !== choice) : [...value, choice]);
  return (
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map(({ value: choice, ...chip }) => (
        <Chip
          key={String(choice)}
          role={multiple ? 'checkbox' : 'radio'}
          selected={multiple ? value.includes(choice) : value === choice}
          onPress={() => onChange(multiple ? toggled(choice) : choice)}
          {...chip}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
