import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import type { Toast } from '../../store/slices/toast';
import { Button, Notice } from '../ui';

interface Props {
  failure: Toast;
  onRetry?: () => void;
}

/** A failed call, shown in place of its answer. */
export default memo(function FailureNotice({ failure, onRetry }: Props) {
  return (
    <Notice
      glyph={TriangleAlert}
      message={failure.message}
      detail={failure.detail}
    >
      {onRetry && <Button label="Retry" onPress={onRetry} />}
    </Notice>
  );
});
