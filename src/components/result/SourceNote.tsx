import { languageName } from '@wayword/contract/languages';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../hooks/useSetting';
import type { Phrase } from '../../types/translation';
import Reading from '../common/Reading';
import SpeakButton from '../common/SpeakButton';
import { AppText, Hairline, Inline } from '../ui';

interface Props {
  phrase: Phrase;
  wasDetected?: boolean;
}

/** The detected language, and how to say a source text that is foreign to the user. */
export default memo(function SourceNote({ phrase, wasDetected }: Props) {
  const { sourceText, sourceLang, sourceReading } = phrase;
  const isForeign = useSetting('nativeLang') !== sourceLang;
  if (!isForeign && !wasDetected) {
    return null;
  }
  return (
    <>
      <Hairline />
      <Inline>
        <View style={styles.texts}>
          <AppText variant="smallStrong" tone="secondary">
            {`${wasDetected ? 'Detected: ' : ''}${languageName(sourceLang)}`}
          </AppText>
          {isForeign && <Reading text={sourceReading} />}
        </View>
        {isForeign && (
          <SpeakButton
            text={sourceText}
            lang={sourceLang}
            label="Speak the original"
          />
        )}
      </Inline>
    </>
  );
});

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
