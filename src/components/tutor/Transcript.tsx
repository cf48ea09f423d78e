import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { space } from '../../theme';
import { plainText } from '../../tutor/replyText';
import type { Message } from '../../types/chat';
import { useAnnouncement } from '../ui';
import ChatSubject from './ChatSubject';
import OwnMessage from './OwnMessage';
import TutorMessage from './TutorMessage';

/** Follows a growing reply only while the reader is at the bottom. */
const FOLLOW_AT_BOTTOM = {
  autoscrollToBottomThreshold: 0.1,
  animateAutoScrollToBottom: false,
};

interface Props {
  messages: Message[];
  /** The reply being written, so far. */
  reply: string | undefined;
  about: string | undefined;
}

export default memo(function Transcript({ messages, reply, about }: Props) {
  const list = useRef<FlashListRef<Message | string>>(null);
  const isReplying = reply !== undefined;
  const canRetry = useIsOnline() && !isReplying;
  const items = useMemo(
    () => (reply === undefined ? messages : [...messages, reply]),
    [messages, reply],
  );

  const [countAtOpening] = useState(messages.length);
  const latest = messages.slice(countAtOpening).at(-1);
  useAnnouncement(
    latest?.role === 'assistant' ? plainText(latest.text) : undefined,
  );

  useEffect(() => {
    if (isReplying) {
      list.current?.scrollToEnd({ animated: false });
    }
  }, [isReplying]);

  return (
    <FlashList
      ref={list}
      data={items}
      initialScrollIndex={countAtOpening - 1}
      keyExtractor={item => (typeof item === 'string' ? 'reply' : item.id)}
      ListHeaderComponent={<ChatSubject about={about} />}
      maintainVisibleContentPosition={FOLLOW_AT_BOTTOM}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item }) => {
        if (typeof item === 'string') {
          return <TutorMessage text={item} isBeingWritten />;
        }
        return item.role === 'user' ? (
          <OwnMessage message={item} canRetry={canRetry} />
        ) : (
          <TutorMessage text={item.text} />
        );
      }}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.md },
});
