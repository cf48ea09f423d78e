import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import ServerNotice from '../components/common/ServerNotice';
import TabPage from '../components/common/TabPage';
import RolePlays from '../components/tutor/RolePlays';
import { useChatMenu } from '../components/tutor/useChatMenu';
import { Button, GroupedList, Row, StateView } from '../components/ui';
import { selectConversations } from '../store/conversations';
import { useAppSelector } from '../store/hooks';
import { selectIsLoaded } from '../store/records';
import { dayLabel } from '../text/labels';

interface Props {
  onChat: (conversationId: string) => void;
  onNewChat: (starter?: string) => void;
}

export default function ChatsScreen({ onChat, onNewChat }: Props) {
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
          <Button glyph={Plus} label="New chat" onPress={onNewChat} />
        </>
      }
    >
      <GroupedList
        items={isLoaded ? conversations : []}
        keyOf={chat => chat.id}
        captionOf={chat => dayLabel(chat.updatedAt)}
        header={<RolePlays onStart={onNewChat} />}
        renderRow={chat => (
          <Row
            glyph={MessageCircle}
            label={chat.title}
            description={chat.about}
            lines={1}
            onPress={() => onChat(chat.id)}
            onMenu={() => openMenu(chat)}
          />
        )}
        empty={
          isLoaded ? (
            <StateView
              glyph={MessageCircle}
              title="Your language tutor"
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
