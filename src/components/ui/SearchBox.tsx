import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { corner, space, themedStyles } from '../../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Inline from './Inline';
import TextBox from './TextBox';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export default memo(function SearchBox({ label, value, onChange }: Props) {
  const styles = useStyles();
  return (
    <Inline style={styles.box}>
      <Icon glyph={Search} tone="secondary" size={18} />
      <TextBox
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.6}
        style={styles.input}
      />
      {!!value && (
        <IconButton
          glyph={X}
          tone="secondary"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </Inline>
  );
});

const useStyles = themedStyles(colors => ({
  box: {
    paddingLeft: space.md,
    borderRadius: corner.md,
    backgroundColor: colors.field,
  },
  input: { flex: 1 },
}));
