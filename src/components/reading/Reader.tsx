import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLinks } from '../../hooks/useLinks';
import { passageFacts } from '../../reading/labels';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deletePassage, selectPassage } from '../../store/passages';
import { saveWithUndo } from '../../store/records';
import type { Passage } from '../../types/passage';
import NoVoiceHint from '../common/NoVoiceHint';
import SpeakButton from '../common/SpeakButton';
import { AppText, Button, IconButton, Inline, Page } from '../ui';
import PassageText from './PassageText';

interface Props {
  passage: Passage;
  footer?: ReactNode;
  onBack: () => void;
}

/** The page on which a passage, or the user's own text, is read. */
export default memo(function Reader({ passage, footer, onBack }: Props) {
  const dispatch = useAppDispatch();
  const { askTutor } = useLinks();
  const isKept = useAppSelector(state => !!selectPassage(state, passage.id));
  const keep = () =>
    dispatch(
      saveWithUndo('Kept in Read & Respond', { put: { passages: [passage] } }),
    );
  const remove = () => {
    onBack();
    dispatch(deletePassage(passage.id));
  };
  return (
    <Page
      title={passage.topic ?? 'Reader'}
      onBack={onBack}
      trailing={
        isKept && (
          <IconButton glyph={Trash2} label="Delete passage" onPress={remove} />
        )
      }
      footer={
        isKept ? (
          footer
        ) : (
          <Button kind="tinted" label="Keep this text" onPress={keep} />
        )
      }
    >
      <Inline>
        <View style={styles.facts}>
          <AppText variant="smallStrong" tone="accent">
            {passageFacts(passage)}
          </AppText>
          <AppText variant="small" tone="secondary">
            Tap any word for its meaning
          </AppText>
          <NoVoiceHint lang={passage.lang} />
        </View>
        <SpeakButton
          text={passage.body}
          lang={passage.lang}
          label="Read aloud"
        />
      </Inline>
      <PassageText passage={passage} />
      <Button
        kind="neutral"
        glyph={MessageCircle}
        label="Ask tutor"
        onPress={() => askTutor(passage.body)}
      />
    </Page>
  );
});

const styles = StyleSheet.create({
  facts: { flex: 1 },
});
