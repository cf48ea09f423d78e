import { memo, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { AppText } from '../ui';

interface Props {
  text: string;
}

/** The words as they are recognised. They scroll, so that Stop stays under the thumb. */
export default memo(function HeardText({ text }: Props) {
  const scroller = useRef<ScrollView>(null);
  const hint = useAppSelector(({ dictation }) =>
    dictation.current?.phase === 'transcribing'
      ? 'One moment'
      : 'Speak, then tap Stop',
  );
  return (
    <ScrollView
      ref={scroller}
      nestedScrollEnabled
      onContentSizeChange={() =>
        scroller.current?.scrollToEnd({ animated: false })
      }
      style={styles.window}
    >
      <AppText variant="lead" tight tone={text ? 'text' : 'secondary'}>
        {text || hint}
      </AppText>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  window: { height: 90 },
});
