import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { chooseScanPair, selectScanPair } from '../../store/scanReview';
import { corner, themedStyles } from '../../theme';
import LanguagePill from '../common/LanguagePill';
import { Icon, Inline } from '../ui';

export default memo(function ScanPair() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const pair = useAppSelector(selectScanPair);
  return (
    <Inline style={styles.capsule}>
      <LanguagePill
        title="Translate from"
        selected={pair.source}
        canDetect
        onPick={source => dispatch(chooseScanPair({ source }))}
      />
      <Icon glyph={ArrowRight} tone="accent" size={18} />
      <LanguagePill
        title="Translate to"
        selected={pair.target}
        canDetect={false}
        onPick={target => dispatch(chooseScanPair({ target }))}
      />
    </Inline>
  );
});

const useStyles = themedStyles(colors => ({
  capsule: { borderRadius: corner.pill, backgroundColor: colors.field },
}));
