import { languageName } from '@wayword/contract/languages';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Side } from '../../cards/sides';
import { space } from '../../theme';
import Reading from '../common/Reading';
import { AppText, directionOf, variantFor } from '../ui';

interface Props {
  side: Side;
  /** For the prompt, once the answer is out. */
  quiet?: boolean;
  /** The side's text with marks in it. */
  children?: ReactNode;
}

export default memo(function CardSide({ side, quiet, children }: Props) {
  return (
    <View style={styles.side}>
      <AppText
        variant="smallStrong"
        tone={quiet ? 'secondary' : 'accent'}
        centred
      >
        {languageName(side.lang)}
      </AppText>
      <AppText
        variant={quiet ? 'large' : variantFor(side.text)}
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
