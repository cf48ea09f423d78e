import { languageName } from '@wayword/contract/languages';
import { memo } from 'react';
import type { Translation } from '../../types/translation';
import Reading from '../common/Reading';
import {
  AppText,
  Hairline,
  Panel,
  Revealed,
  useAnnouncement,
  variantFor,
} from '../ui';
import TappableText from '../words/TappableText';
import Meanings from './Meanings';
import ResultActions from './ResultActions';
import ResultTools from './ResultTools';
import SourceNote from './SourceNote';

interface Props {
  result: Translation;
  wasDetected?: boolean;
}

export default memo(function ResultCard({ result, wasDetected }: Props) {
  const {
    sourceText,
    translatedText,
    sourceLang,
    targetLang,
    tokens,
    reading,
  } = result;
  useAnnouncement(translatedText);
  return (
    <>
      <Revealed>
        <Panel testID="result">
          <AppText variant="smallStrong" tone="accent">
            {languageName(targetLang)}
          </AppText>
          <TappableText
            tokens={tokens ?? [{ text: translatedText, isWord: false }]}
            variant={variantFor(sourceText, translatedText)}
            sourceLang={targetLang}
            targetLang={sourceLang}
          />
          <Reading text={reading} />
          <Hairline />
          <ResultActions result={result} />
          <SourceNote phrase={result} wasDetected={wasDetected} />
        </Panel>
      </Revealed>
      <ResultTools phrase={result} />
      <Meanings phrase={result} />
    </>
  );
});
