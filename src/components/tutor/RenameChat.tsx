import { memo } from 'react';
import { useLimitedText } from '../../hooks/useLimitedText';
import { renameConversation } from '../../store/conversations';
import { useAppDispatch } from '../../store/hooks';
import type { Conversation } from '../../types/chat';
import { Button, Field } from '../ui';

const LONGEST_TITLE = 100;

interface Props {
  conversation: Conversation;
  onDone: () => void;
}

export default memo(function RenameChat({ conversation, onDone }: Props) {
  const dispatch = useAppDispatch();
  const [title, setTitle] = useLimitedText(LONGEST_TITLE, conversation.title);
  const save = () => {
    if (title.trim()) {
      dispatch(renameConversation(conversation.id, title));
      onDone();
    }
  };
  return (
    <>
      <Field
        autoFocus
        label="Title"
        value={title}
        error={title.trim() ? undefined : 'Enter a title'}
        onChangeText={setTitle}
        onSubmitEditing={save}
      />
      <Button label="Save" onPress={save} />
    </>
  );
});
