import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText, Panel, useAnnouncement } from '../ui';
import ScoreRing from './ScoreRing';

interface Props {
  /** Of right answers, from 0 to 1. */
  share: number;
  title: string;
  message: string;
  children?: ReactNode;
}

/** How a round or a quiz went. */
export default memo(function Scorecard({
  share,
  title,
  message,
  children,
}: Props) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Panel style={styles.panel}>
      <ScoreRing share={share} />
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
    gap: space.lg,
    paddingVertical: space.xxl,
  },
  texts: { alignSelf: 'stretch', gap: space.xs },
});
