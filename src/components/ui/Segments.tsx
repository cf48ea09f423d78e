import { View } from 'react-native';
import { corner, space, themedStyles } from '../../theme';
import AppText from './AppText';
import Tappable from './Tappable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <AppText
              variant="smallStrong"
              tone={isChosen ? 'text' : 'secondary'}
              centred
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: corner.md,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: corner.md,
    borderWidth: 3,
    borderColor: colors.field,
  },
  chosen: { backgroundColor: colors.raised },
}));
