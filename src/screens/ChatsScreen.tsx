import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import ServerNotice from '../components/common/ServerNotice';
import TabPage from '../components/common/TabPage';
import { useChatMenu } from '../components/tutor/useChatMenu';
import { Button, GroupedList, Row, StateView } from '../components/ui';
import { selectConversations } from '../store/conversations';
import { useAppSelector } from '../store/hooks';
import { selectIsLoaded } from '../store/records';
import { dayLabel } from '../text/labels';

interface Props {
  /** With no id, a new chat. */
  onChat: (conversationId?: string) => void;
}

export default function ChatsScreen({ onChat }: Props) {
  const conversations = useAppSelector(selectConversations);
  const isLoaded = useAppSelector(state =>
    selectIsLoaded(state, 'conversations', 'messages'),
  );
  const openMenu = useChatMenu();
  return (
    <TabPage
      fixed
      title="AI Bot"
      footer={
        <>
          <ServerNotice engine="tutor" />
          <Button glyph={Plus} label="New chat" onPress={onChat} />
        </>
      }
    >
      <GroupedList
        items={isLoaded ? conversations : []}
        keyOf={chat => chat.id}
        captionOf={chat => dayLabel(chat.updatedAt)}
        renderRow={chat => (
          <Row
            glyph={MessageCircle}
            label={chat.title}
            lines={2}
            onPress={() => onChat(chat.id)}
            onMenu={() => openMenu(chat)}
          />
        )}
        empty={
          isLoaded ? (
            <StateView
              glyph={MessageCircle}
              message="Ask about grammar, have a sentence corrected, or rehearse a conversation."
            />
          ) : (
            <StateView message="Opening your chats…" />
          )
        }
      />
    </TabPage>
  );
}
