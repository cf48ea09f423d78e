import { ENGINE_NAMES, type HealthReply } from '@wayword/contract/api';
import { useEffect, useState } from 'react';
import { ENGINE_LABELS } from '../../src/constants/engines';
import type { PreviewKind } from '../run/serveApp';
import type { Fault } from '../standIn/faults';
import FaultPicker from './FaultPicker';
import Samples from './Samples';
import Strip from './Strip';

const POLL_MS = 1500;

interface Props {
  kind: PreviewKind;
  serverUrl: string;
}

/** An engine can fail at any time, so this keeps asking. */
function useHealth(serverUrl: string) {
  const [health, setHealth] = useState<
    Partial<HealthReply> & { fault?: Fault }
  >({});
  useEffect(() => {
    const ask = () =>
      fetch(`${serverUrl}/health`)
        .then(reply => reply.json())
        .then(setHealth, () => {});
    const timer = setInterval(ask, POLL_MS);
    ask();
    return () => clearInterval(timer);
  }, [serverUrl]);
  return health;
}

function CannedStrip({ kind, serverUrl }: Props) {
  const { engines, fault } = useHealth(serverUrl);
  if (kind === 'stand-in') {
    return (
      <Strip summary="Every reply is canned">
        <FaultPicker serverUrl={serverUrl} fault={fault} />
        <Samples />
        <p>
          For real models, run <code>npm run dev</code>.
        </p>
      </Strip>
    );
  }
  const failed = ENGINE_NAMES.filter(
    name => engines?.[name].state === 'failed',
  );
  const names = new Intl.ListFormat('en').format(
    failed.map(name => ENGINE_LABELS[name].toLowerCase()),
  );
  return (
    failed.length > 0 && (
      <Strip summary={`Canned replies for ${names}`}>
        <Samples />
        <p>
          For real but weak replies now, run{' '}
          <code>npm run dev:test-models</code>.
        </p>
        {failed.map(name => (
          <p key={name}>
            <b>{ENGINE_LABELS[name]} has no model.</b> {engines?.[name].reason}
          </p>
        ))}
      </Strip>
    )
  );
}

/** Says whenever the preview's replies are not what users would get. */
export default function PreviewStrip(props: Props) {
  return props.kind === 'test-models' ? (
    <Strip summary="Small test models: expect mistakes">
      <p>
        These models are real, but a fraction of the size of those that users
        get. The translator manages short sentences in a dozen major languages.
        The tutor writes only simple English and is often wrong, so ask it for
        English passages.
      </p>
      <p>
        For the default models, run <code>npm run dev</code>.
      </p>
    </Strip>
  ) : (
    <CannedStrip {...props} />
  );
}
