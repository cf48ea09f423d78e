import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { memo } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSetting } from '../../hooks/useSetting';
import { selectLatestForeignText } from '../../store/history';
import { useAppSelector } from '../../store/hooks';
import { questionStarters, rolePlayStarters } from '../../tutor/starters';
import { Caption, Chip, Inline, Notice, Scroller, StateView } from '../ui';
import ChatSubject from './ChatSubject';

const CAUTION =
  'The tutor is an AI and can be wrong. Check anything that matters.';

interface Props {
  about: string | undefined;
  draft: string;
  onStart: (text: string) => void;
}

/** What an empty chat shows. */
export default memo(function ChatOpening({ about, draft, onStart }: Props) {
  const isOnline = useIsOnline();
  const latest = useAppSelector(selectLatestForeignText);
  const groups = {
    Ask: questionStarters(about ?? latest),
    'Role-play': rolePlayStarters(useSetting('learningLang')),
  };
  // A starter takes the draft's place, so it may replace only another starter.
  const hasTyped =
    !!draft.trim() &&
    !Object.values(groups)
      .flat()
      .some(({ text }) => text === draft);
  return (
    <Scroller>
      {about ? (
        <>
          <ChatSubject about={about} />
          <Notice tone="accent" message={CAUTION} />
        </>
      ) : (
        <StateView
          glyph={GraduationCap}
          title="What shall we work on?"
          message={CAUTION}
        />
      )}
      {Object.entries(groups).map(([caption, starters]) => (
        <View key={caption}>
          <Caption>{caption}</Caption>
          <Inline wrap>
            {starters.map(({ label, text }) => (
              <Chip
                key={label}
                label={label}
                disabled={!isOnline || hasTyped}
                onPress={() => onStart(text)}
              />
            ))}
          </Inline>
        </View>
      ))}
    </Scroller>
  );
});
