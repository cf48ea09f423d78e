import type { PassageRequest } from '@wayword/contract/api';
import { memo, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useRequest } from '../../hooks/useRequest';
import { writePassage } from '../../store/newPassage';
import FailureNotice from '../common/FailureNotice';
import { AppText, Button, Meter } from '../ui';

interface Props {
  request: PassageRequest;
  onWritten: (passageId: string) => void;
  onRetry: () => void;
  onCancel: () => void;
}

/** Has a passage written for as long as it is on screen. */
export default memo(function PassageWriting({
  request,
  onWritten,
  onRetry,
  onCancel,
}: Props) {
  const [progress, setProgress] = useState(0);
  const { data, failure } = useRequest(
    useCallback(
      (signal: AbortSignal) =>
        writePassage(request, {
          signal,
          onUpdate: update => setProgress(update.progress ?? 0),
        }),
      [request],
    ),
  );
  const finish = useEffectEvent(onWritten);
  useEffect(() => {
    if (data) {
      finish(data.id);
    }
  }, [data]);

  return failure ? (
    <FailureNotice failure={failure} onRetry={onRetry} />
  ) : (
    <>
      <AppText variant="strong">Writing your passage…</AppText>
      <Meter label="Passage written" value={progress} />
      <Button kind="neutral" label="Cancel" onPress={onCancel} />
    </>
  );
});
