import { ENGINE_NAMES, type EngineHealth } from '@wayword/contract/api';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useCallback } from 'react';
import { ENGINE_LABELS } from '../../constants/engines';
import { useRequest } from '../../hooks/useRequest';
import type { Server } from '../../services/backend/types';
import { callBackend } from '../../store/backend';
import { Group, Notice, RowContent, Spinner } from '../ui';

const GLYPHS = {
  ready: CircleCheck,
  loading: CloudDownload,
  failed: TriangleAlert,
};

const describe = ({ state, model, progress = 0, reason }: EngineHealth) =>
  [
    model,
    state === 'loading' && `Downloading, ${Math.round(progress * 100)}%`,
    reason,
  ]
    .filter(Boolean)
    .join('\n');

interface Props {
  server: Server;
}

/** Asks a server how it is, and shows the answer. */
export default memo(function ConnectionTest({ server }: Props) {
  const { data, failure } = useRequest(
    useCallback(
      (signal: AbortSignal) =>
        callBackend('health', undefined, { signal, server }),
      [server],
    ),
  );
  if (failure) {
    return (
      <Notice
        tone="danger"
        glyph={TriangleAlert}
        message={failure.detail ?? failure.message}
      />
    );
  }
  if (!data) {
    return <Spinner label="Testing the connection" />;
  }
  return (
    <>
      <Notice
        tone="accent"
        glyph={CircleCheck}
        message={`Connected to ${server.address}`}
      />
      <Group caption="Models">
        {ENGINE_NAMES.map(name => {
          const engine = data.engines[name];
          return (
            <RowContent
              key={name}
              glyph={GLYPHS[engine.state]}
              danger={engine.state === 'failed'}
              label={ENGINE_LABELS[name]}
              description={describe(engine)}
            />
          );
        })}
      </Group>
    </>
  );
});
