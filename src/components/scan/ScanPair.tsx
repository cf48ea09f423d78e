import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { chooseScanPair, selectScanPair } from '../../store/scanReview';
import LanguagePill from '../common/LanguagePill';
import { Icon, Inline } from '../ui';

export default memo(function ScanPair() {
  const dispatch = useAppDispatch();
  const pair = useAppSelector(selectScanPair);
  return (
    <Inline>
      <LanguagePill
        title="Translate from"
        selected={pair.source}
        canDetect
        onPick={source => dispatch(chooseScanPair({ source }))}
      />
      <Icon glyph={ArrowRight} size={18} />
      <LanguagePill
        title="Translate to"
        selected={pair.target}
        canDetect={false}
        onPick={target => dispatch(chooseScanPair({ target }))}
      />
    </Inline>
  );
});
