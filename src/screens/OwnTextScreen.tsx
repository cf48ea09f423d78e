import type { SourceCode } from '@wayword/contract/languages';
import { useCallback } from 'react';
import FailureNotice from '../components/common/FailureNotice';
import Reader from '../components/reading/Reader';
import { Page, StateView } from '../components/ui';
import { useRequest } from '../hooks/useRequest';
import { passageOfText } from '../store/newPassage';

interface Props {
  text: string;
  source: SourceCode;
  onBack: () => void;
}

export default function OwnTextScreen({ text, source, onBack }: Props) {
  const { data, failure, retry } = useRequest(
    useCallback(
      (signal: AbortSignal) => passageOfText(text, source, signal),
      [text, source],
    ),
  );
  return data ? (
    <Reader passage={data} onBack={onBack} />
  ) : (
    <Page title="Reader" onBack={onBack}>
      {failure ? (
        <FailureNotice failure={failure} onRetry={retry} />
      ) : (
        <StateView message="Finding the words…" />
      )}
    </Page>
  );
}
