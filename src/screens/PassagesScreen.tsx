import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {
  AppText,
  Button,
  ButtonRow,
  GroupedList,
  Page,
  Row,
  StateView,
  useSheets,
} from '../components/ui';
import { passageFacts, passageTitle } from '../reading/labels';
import { scoreLabel } from '../reading/score';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  deletePassage,
  selectLatestAttempts,
  selectPassages,
} from '../store/passages';
import { selectIsLoaded } from '../store/records';
import { dayLabel } from '../text/labels';
import type { Passage } from '../types/passage';

interface Props {
  onPassage: (passageId: string) => void;
  onNewPassage: () => void;
  onOwnText: () => void;
  onBack: () => void;
}

export default function PassagesScreen({
  onPassage,
  onNewPassage,
  onOwnText,
  onBack,
}: Props) {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const passages = useAppSelector(selectPassages);
  const attempts = useAppSelector(selectLatestAttempts);
  const isLoaded = useAppSelector(state => selectIsLoaded(state, 'passages'));

  const renderRow = (passage: Passage) => {
    const title = passageTitle(passage);
    const attempt = attempts.get(passage.id);
    const remove = {
      glyph: Trash2,
      label: 'Delete',
      danger: true,
      onPress: () => dispatch(deletePassage(passage.id)),
    };
    return (
      <Row
        glyph={passage.level ? BookOpen : FileText}
        label={title}
        description={passageFacts(passage)}
        lines={2}
        onPress={() => onPassage(passage.id)}
        onMenu={() => sheets.menu(title, [remove])}
      >
        {attempt && (
          <AppText variant="strong" tone="accent" tight>
            {scoreLabel(attempt)}
          </AppText>
        )}
      </Row>
    );
  };

  return (
    <Page
      fixed
      title="Read & Respond"
      onBack={onBack}
      footer={
        <ButtonRow>
          <Button
            kind="neutral"
            glyph={FileText}
            label="My text"
            onPress={onOwnText}
          />
          <Button glyph={Plus} label="New passage" onPress={onNewPassage} />
        </ButtonRow>
      }
    >
      <GroupedList
        items={passages}
        keyOf={passage => passage.id}
        captionOf={passage => dayLabel(passage.createdAt)}
        renderRow={renderRow}
        empty={
          isLoaded ? (
            <StateView
              glyph={BookOpen}
              title="Stories from your words"
              message="Get a short story at your level, written round the words in your cards."
            />
          ) : (
            <StateView message="Opening your passages…" />
          )
        }
      />
    </Page>
  );
}
