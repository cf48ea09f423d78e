import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import AppText from './AppText';
import Button from './Button';
import type { Glyph } from './Icon';
import IconTile, { type TintedTone } from './IconTile';
import Spinner from './Spinner';

interface Props {
  title?: string;
  message: string;
  /** With none, a spinner shows. */
  glyph?: Glyph;
  tone?: TintedTone;
  action?: { label: string; onPress: () => void };
}

/** An empty, loading, offline or error state: an icon, one sentence, one action. */
export default memo(function StateView({
  title,
  message,
  glyph,
  tone,
  action,
}: Props) {
  return (
    <View style={styles.state}>
      {glyph ? <IconTile glyph={glyph} tone={tone} large /> : <Spinner large />}
      <View style={styles.texts}>
        {!!title && (
          <AppText role="heading" variant="heading" centred>
            {title}
          </AppText>
        )}
        <AppText tone="secondary" centred>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
});

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  texts: { alignSelf: 'stretch', gap: space.xs },
  action: { maxWidth: '100%' },
});
