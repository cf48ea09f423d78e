import { memo, useState } from 'react';
import { View } from 'react-native';
import { corner, space, themedStyles } from '../../theme';
import AppText from './AppText';
import TextBox, { type TextBoxProps } from './TextBox';

export interface FieldProps extends Omit<TextBoxProps, 'onFocus'> {
  error?: string;
  help?: string;
}

/** An input with its label above and its error or help below. */
export default memo(function Field({
  error,
  help,
  style,
  onBlur,
  ...input
}: FieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? help;
  return (
    <View style={styles.field}>
      <AppText variant="smallStrong" tone="secondary" aria-hidden>
        {input.label}
      </AppText>
      <TextBox
        {...input}
        accessibilityHint={note}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.box,
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
      />
      {!!note && (
        <AppText
          variant="small"
          tone={error ? 'danger' : 'secondary'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </AppText>
      )}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  field: { gap: space.xs },
  box: {
    padding: space.md,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
