import type { EngineName } from '@wayword/contract/api';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo } from 'react';
import { ENGINE_LABELS } from '../../constants/engines';
import { NEEDS_CONNECTION } from '../../constants/messages';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppSelector } from '../../store/hooks';
import { Meter, Notice } from '../ui';

interface Props {
  engine: EngineName;
}

/** Says why a feature can't use the server now: no connection, or a model that is not ready. */
export default memo(function ServerNotice({ engine }: Props) {
  const isOnline = useIsOnline();
  const health = useAppSelector(state => state.status.engines?.[engine]);
  const name = ENGINE_LABELS[engine];
  if (!isOnline) {
    return <Notice glyph={WifiOff} message={NEEDS_CONNECTION} />;
  }
  if (health?.state === 'failed') {
    return (
      <Notice
        tone="danger"
        glyph={TriangleAlert}
        message={`${name} isn't available on this server. ${health.reason ?? ''}`}
      />
    );
  }
  if (health?.state === 'loading') {
    return (
      <Notice
        tone="accent"
        glyph={CloudDownload}
        message={`${name} will be ready once the server has its model.`}
      >
        <Meter label="Model download" value={health.progress ?? 0} />
      </Notice>
    );
  }
  return null;
});
