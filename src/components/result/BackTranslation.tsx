import { languageName } from '@wayword/contract/languages';
import { memo, useCallback } from 'react';
import { useRequest } from '../../hooks/useRequest';
import { translateText } from '../../store/translation';
import type { Phrase } from '../../types/translation';
import FailureNotice from '../common/FailureNotice';
import { AppText, Panel, Spinner, useAnnouncement } from '../ui';

interface Props {
  phrase: Phrase;
}

/** Translates a result back, so that the user sees what they are about to say. Nothing is saved. */
export default memo(function BackTranslation({ phrase }: Props) {
  const {
    translatedText: text,
    targetLang: source,
    sourceLang: target,
  } = phrase;
  const { data, failure, isLoading, retry } = useRequest(
    useCallback(
      (signal: AbortSignal) =>
        translateText({ text, source, target }, { signal }),
      [text, source, target],
    ),
  );
  useAnnouncement(data?.translatedText);
  return (
    <Panel>
      <AppText
        variant="smallStrong"
        tone="secondary"
      >{`Translated back into ${languageName(target)}`}</AppText>
      {isLoading && <Spinner label="Checking" />}
      {failure && <FailureNotice failure={failure} onRetry={retry} />}
      {data && <AppText variant="large">{data.translatedText}</AppText>}
    </Panel>
  );
});
