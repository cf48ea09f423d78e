import { AUTO } from '@wayword/contract/languages';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { memo } from 'react';
import { useSetting } from '../../hooks/useSetting';
import { choosePair, swapPair } from '../../store/composer';
import { useAppDispatch } from '../../store/hooks';
import LanguagePill from '../common/LanguagePill';
import { IconButton, Inline } from '../ui';

export default memo(function PairBar() {
  const dispatch = useAppDispatch();
  const source = useSetting('source');
  const target = useSetting('target');
  return (
    <Inline>
      <LanguagePill
        title="Translate from"
        selected={source}
        canDetect
        onPick={code => dispatch(choosePair({ source: code }))}
      />
      <IconButton
        glyph={ArrowLeftRight}
        tone="accent"
        label="Swap languages"
        disabled={source === AUTO}
        onPress={() => dispatch(swapPair())}
      />
      <LanguagePill
        title="Translate to"
        selected={target}
        canDetect={false}
        onPick={code => dispatch(choosePair({ target: code }))}
      />
    </Inline>
  );
});
