import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText, IconTile, Panel, useAnnouncement, type Glyph } from '../ui';

interface Props {
  glyph: Glyph;
  title: string;
  message: string;
  children?: ReactNode;
}

/** How a round or a quiz went. */
export default memo(function Outcome({
  glyph,
  title,
  message,
  children,
}: Props) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Panel style={styles.panel}>
      <IconTile glyph={glyph} large />
      <View style={styles.texts}>
        <AppText role="heading" variant="display" centred>
          {title}
        </AppText>
        <AppText tone="secondary" centred>
          {message}
        </AppText>
      </View>
      {children}
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingVertical: space.xxl,
  },
  texts: { alignSelf: 'stretch', gap: space.xs },
});
