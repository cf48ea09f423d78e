import { languageOf } from '@wayword/contract/languages';
import { writesSpaces } from '@wayword/contract/scripts';
import { StyleSheet, View } from 'react-native';
import NoVoiceHint from '../components/common/NoVoiceHint';
import SpeakButton from '../components/common/SpeakButton';
import FittedText from '../components/result/FittedText';
import { AppText, Inline, Page, Panel } from '../components/ui';
import { space } from '../theme';
import type { Phrase } from '../types/translation';

interface Props {
  phrase: Phrase;
  onBack: () => void;
}

export default function ShowScreen({ phrase, onBack }: Props) {
  const { sourceText, translatedText, targetLang, tokens = [] } = phrase;
  const words = writesSpaces(targetLang)
    ? translatedText.split(/\s+/)
    : tokens.map(token => token.text);
  return (
    <Page
      fixed
      title={languageOf(targetLang).nativeName}
      onBack={onBack}
      footer={
        <Panel>
          <Inline>
            <AppText numberOfLines={4} style={styles.original}>
              {sourceText}
            </AppText>
            <SpeakButton text={translatedText} lang={targetLang} />
          </Inline>
          <NoVoiceHint lang={targetLang} />
        </Panel>
      }
    >
      <View style={styles.stage}>
        <FittedText text={translatedText} words={words} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, padding: space.lg, paddingBottom: 0 },
  original: { flex: 1 },
});
