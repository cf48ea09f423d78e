import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { deleteConversation } from '../../store/conversations';
import { useAppDispatch } from '../../store/hooks';
import type { Conversation } from '../../types/chat';
import { useSheets } from '../ui';
import RenameChat from './RenameChat';

export function useChatMenu() {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const rename = (conversation: Conversation) =>
    sheets.open({
      title: 'Rename chat',
      render: close => (
        <RenameChat conversation={conversation} onDone={close} />
      ),
    });
  return (conversation: Conversation) =>
    sheets.menu(conversation.title, [
      { glyph: Pencil, label: 'Rename', onPress: () => rename(conversation) },
      {
        glyph: Trash2,
        label: 'Delete',
        danger: true,
        onPress: () => dispatch(deleteConversation(conversation.id)),
      },
    ]);
}
