import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { memo } from 'react';
import { swapped } from '../../cards/decks';
import { SAME_LANGUAGE } from '../../constants/messages';
import type { LanguagePair } from '../../types/fields';
import LanguagePill from '../common/LanguagePill';
import { IconButton, Inline, Notice } from '../ui';

interface Props extends LanguagePair {
  onChange: (pair: LanguagePair) => void;
}

/** Chooses the languages of a card's front and back. */
export default memo(function SideLanguages({
  sourceLang,
  targetLang,
  onChange,
}: Props) {
  return (
    <>
      <Inline>
        <LanguagePill
          title="Front language"
          selected={sourceLang}
          canDetect={false}
          onPick={code => onChange({ sourceLang: code, targetLang })}
        />
        <IconButton
          glyph={ArrowLeftRight}
          tone="accent"
          label="Swap languages"
          onPress={() => onChange(swapped({ sourceLang, targetLang }))}
        />
        <LanguagePill
          title="Back language"
          selected={targetLang}
          canDetect={false}
          onPick={code => onChange({ sourceLang, targetLang: code })}
        />
      </Inline>
      {sourceLang === targetLang && (
        <Notice tone="danger" message={SAME_LANGUAGE} />
      )}
    </>
  );
});
