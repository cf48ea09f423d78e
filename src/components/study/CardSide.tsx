import { languageName } from '@wayword/contract/languages';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Side } from '../../cards/sides';
import { space } from '../../theme';
import Reading from '../common/Reading';
import { AppText, directionOf } from '../ui';

/** Longer texts, and words that would break, get smaller type. */
const IS_LONG = /^[^]{48}|\S{16}/;

interface Props {
  side: Side;
  /** For the prompt, once the answer is out. */
  quiet?: boolean;
  /** The side's text with marks in it. */
  children?: ReactNode;
}

export default memo(function CardSide({ side, quiet, children }: Props) {
  const prominent = IS_LONG.test(side.text) ? 'heading' : 'display';
  return (
    <View style={styles.side}>
      <AppText variant="smallStrong" tone="secondary" centred>
        {languageName(side.lang)}
      </AppText>
      <AppText
        variant={quiet ? 'large' : prominent}
        accessibilityLanguage={side.lang}
        style={[directionOf(side.text), styles.centred]}
      >
        {children ?? side.text}
      </AppText>
      <Reading text={side.reading} centred />
      {!!side.sentence && side.sentence !== side.text && (
        <AppText tone="secondary" centred style={styles.sentence}>
          {side.sentence}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  side: { gap: space.xs },
  centred: { textAlign: 'center' },
  sentence: { paddingTop: space.xs },
});
