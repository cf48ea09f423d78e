import type { LanguageCode } from '@wayword/contract/languages';
import { memo } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Surface } from '../../store/slices/translate';
import { runTranslation } from '../../store/translation';
import {
  AppText,
  Button,
  Inline,
  Notice,
  Panel,
  Revealed,
  Spinner,
  variantFor,
} from '../ui';
import AlreadyInTarget from './AlreadyInTarget';
import ResultCard from './ResultCard';

interface Props {
  surface: Surface;
  onTarget: (target: LanguageCode) => void;
}

/** A screen's translation, in whichever state it is. */
export default memo(function OutcomeView({ surface, onTarget }: Props) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const outcome = useAppSelector(state => state.translate.outcomes[surface]);
  if (!outcome) {
    return null;
  }
  if (outcome.status === 'done') {
    return (
      <ResultCard
        key={outcome.result.id}
        result={outcome.result}
        wasDetected={outcome.wasDetected}
      />
    );
  }
  if (outcome.status === 'alreadyInTarget') {
    return <AlreadyInTarget lang={outcome.job.target} onTarget={onTarget} />;
  }
  const { job, progress } = outcome;
  return (
    <Revealed>
      <Panel>
        {!!progress.text && (
          <AppText variant={variantFor(job.text, progress.text)}>
            {progress.text}
          </AppText>
        )}
        {outcome.status === 'running' ? (
          <Inline>
            <Spinner label="Translating" />
            <AppText tone="secondary">Translating…</AppText>
          </Inline>
        ) : (
          <>
            <Notice
              message={
                progress.text
                  ? 'This translation is incomplete.'
                  : "This text wasn't translated."
              }
            />
            <Button
              label="Retry"
              kind="tinted"
              disabled={!isOnline}
              onPress={() => dispatch(runTranslation(surface, job, progress))}
            />
          </>
        )}
      </Panel>
    </Revealed>
  );
});
