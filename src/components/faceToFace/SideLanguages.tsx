import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { memo } from 'react';
import { selectIsDictating } from '../../store/dictation';
import {
  chooseSideLanguage,
  selectSideLanguages,
} from '../../store/faceToFace';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import LanguagePill from '../common/LanguagePill';
import { IconButton, Inline } from '../ui';

export default memo(function SideLanguages() {
  const dispatch = useAppDispatch();
  const { near, far } = useAppSelector(selectSideLanguages);
  const isDictating = useAppSelector(selectIsDictating);
  return (
    <Inline>
      <LanguagePill
        title="Your language"
        selected={near}
        canDetect={false}
        onPick={lang => dispatch(chooseSideLanguage('near', lang))}
      />
      <IconButton
        glyph={ArrowUpDown}
        tone="accent"
        label="Swap sides"
        disabled={isDictating}
        onPress={() => dispatch(chooseSideLanguage('near', far))}
      />
      <LanguagePill
        title="Their language"
        selected={far}
        canDetect={false}
        onPick={lang => dispatch(chooseSideLanguage('far', lang))}
      />
    </Inline>
  );
});
