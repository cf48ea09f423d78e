import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { selectHistory } from '../../store/history';
import { useAppSelector } from '../../store/hooks';
import { selectSuggestions } from '../../store/suggestions';
import { Group, Row } from '../ui';
import PhraseGroup from './PhraseGroup';
import WelcomeCard from './WelcomeCard';

const RECENT = 5;

export interface StartingPointsProps {
  onFaceToFace: () => void;
  onPhrasebook: () => void;
}

/** What fills the space under the composer before there is a result. */
export default memo(function StartingPoints({
  onFaceToFace,
  onPhrasebook,
}: StartingPointsProps) {
  const isTyping = useAppSelector(state => state.translate.draft !== '');
  const suggestions = useAppSelector(selectSuggestions, shallowEqual);
  const history = useAppSelector(selectHistory);
  if (isTyping) {
    return <PhraseGroup caption="On this phone" phrases={suggestions} />;
  }
  return (
    <>
      <WelcomeCard />
      <Group caption="On a trip">
        <Row
          glyph={Users}
          label="Face to face"
          description="Two people, one phone"
          onPress={onFaceToFace}
        />
        <Row
          glyph={BookOpenText}
          label="Trip phrasebook"
          description="Essentials, with no signal"
          onPress={onPhrasebook}
        />
      </Group>
      <PhraseGroup caption="Recent" phrases={history.slice(0, RECENT)} />
    </>
  );
});
