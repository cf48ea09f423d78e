import Eraser from 'lucide-react-native/icons/eraser';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { useEffect } from 'react';
import ServerNotice from '../components/common/ServerNotice';
import Half from '../components/faceToFace/Half';
import SideLanguages from '../components/faceToFace/SideLanguages';
import { IconButton, Page, useAnnouncement, useSheets } from '../components/ui';
import MicrophoneNotice from '../components/voice/MicrophoneNotice';
import { useDictationScope } from '../hooks/useDictationScope';
import {
  clearConversation,
  hushConversation,
  selectUnspokenTranslation,
} from '../store/faceToFace';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { farHalfTurned } from '../store/slices/faceToFace';

interface Props {
  onBack: () => void;
}

export default function FaceToFaceScreen({ onBack }: Props) {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const isTurned = useAppSelector(state => state.faceToFace.isTurned);
  const hasTurns = useAppSelector(state => state.faceToFace.turns.length > 0);
  useDictationScope();
  useAnnouncement(useAppSelector(selectUnspokenTranslation));
  useEffect(() => () => dispatch(hushConversation()), [dispatch]);

  const clear = async () => {
    const isSure = await sheets.confirm({
      title: 'Clear this conversation?',
      message: 'Whatever is in History stays there.',
      action: 'Clear',
      danger: true,
    });
    if (isSure) {
      dispatch(clearConversation());
    }
  };

  return (
    <Page floatsToast title="Face to face" onBack={onBack}>
      <ServerNotice engine="translate" />
      <MicrophoneNotice />
      <Half side="far" upsideDown={isTurned}>
        <IconButton
          glyph={RotateCwSquare}
          ground="field"
          label={isTurned ? 'Turn to face me' : 'Turn to face them'}
          onPress={() => dispatch(farHalfTurned())}
        />
      </Half>
      <SideLanguages />
      <Half side="near">
        <IconButton
          glyph={Eraser}
          ground="field"
          label="Clear conversation"
          disabled={!hasTurns}
          onPress={clear}
        />
      </Half>
    </Page>
  );
}
