import BookOpen from 'lucide-react-native/icons/book-open';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, useState } from 'react';
import { useLinks } from '../../hooks/useLinks';
import { useSetting } from '../../hooks/useSetting';
import { aboutText, isSingleWord } from '../../translate/phrases';
import type { Phrase } from '../../types/translation';
import { Revealed, Shortcuts } from '../ui';
import BackTranslation from './BackTranslation';

interface Props {
  phrase: Phrase;
}

/** Where a result can go next. */
export default memo(function ResultTools({ phrase }: Props) {
  const { sourceText, translatedText, sourceLang } = phrase;
  const links = useLinks();
  const [isChecking, setIsChecking] = useState(false);
  const isWorthReading =
    useSetting('nativeLang') !== sourceLang && !isSingleWord(phrase);
  const reader = {
    glyph: BookOpen,
    label: 'Open in reader',
    onPress: () => links.readText(sourceText, sourceLang),
  };
  return (
    <>
      <Shortcuts
        items={[
          {
            glyph: Maximize2,
            label: 'Show',
            onPress: () => links.show(phrase),
          },
          {
            glyph: Undo2,
            label: 'Check',
            onPress: () => setIsChecking(!isChecking),
          },
          {
            glyph: MessageCircle,
            label: 'Ask tutor',
            onPress: () =>
              links.askTutor(aboutText(sourceText, translatedText)),
          },
          ...(isWorthReading ? [reader] : []),
        ]}
      />
      {isChecking && (
        <Revealed>
          <BackTranslation phrase={phrase} />
        </Revealed>
      )}
    </>
  );
});
