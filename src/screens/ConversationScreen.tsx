import { LIMITS } from '@wayword/contract/limits';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect, useState } from 'react';
import ChatComposer from '../components/tutor/ChatComposer';
import ChatOpening from '../components/tutor/ChatOpening';
import Transcript from '../components/tutor/Transcript';
import { IconButton, Page } from '../components/ui';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useLimitedText } from '../hooks/useLimitedText';
import { sendMessage, stopReply } from '../store/chat';
import { selectConversation, selectMessages } from '../store/conversations';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { newRecord } from '../store/records';
import { stopSpeaking } from '../store/speech';

interface Props {
  /** With none, a new chat. */
  conversationId?: string;
  about?: string;
  /** What the composer holds at first. */
  starter?: string;
  onBack: () => void;
}

export default function ConversationScreen({
  conversationId: givenId,
  about,
  starter = '',
  onBack,
}: Props) {
  const dispatch = useAppDispatch();
  const [conversationId] = useState(() => givenId ?? newRecord().id);
  const [draft, setDraft] = useLimitedText(LIMITS.userMessage, starter);
  const conversation = useAppSelector(state =>
    selectConversation(state, conversationId),
  );
  const messages = useAppSelector(state =>
    selectMessages(state, conversationId),
  );
  const reply = useAppSelector(state => state.tutor.replies[conversationId]);
  const isSpeaking = useAppSelector(state => !!state.status.speaking);

  useDiscardGuard(!!draft.trim() && draft !== starter);
  useEffect(
    () => () => {
      dispatch(stopReply(conversationId));
      dispatch(stopSpeaking());
    },
    [conversationId, dispatch],
  );

  const send = () => {
    dispatch(sendMessage({ conversationId, text: draft.trim() }, about));
    setDraft('');
  };

  return (
    <Page
      fixed
      title={conversation?.title ?? 'New chat'}
      onBack={onBack}
      trailing={
        isSpeaking && (
          <IconButton
            glyph={VolumeX}
            tone="accent"
            label="Stop speaking"
            onPress={() => dispatch(stopSpeaking())}
          />
        )
      }
      footer={
        <ChatComposer
          draft={draft}
          isReplying={reply !== undefined}
          onChange={setDraft}
          onSend={send}
          onStop={() => dispatch(stopReply(conversationId))}
        />
      }
    >
      {conversation ? (
        <Transcript
          messages={messages}
          reply={reply}
          about={conversation.about}
        />
      ) : (
        <ChatOpening about={about} draft={draft} onStart={setDraft} />
      )}
    </Page>
  );
}
