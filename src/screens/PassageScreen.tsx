import { useState } from 'react';
import Reader from '../components/reading/Reader';
import { Button } from '../components/ui';
import { useAppSelector } from '../store/hooks';
import { selectPassage, selectQuestions } from '../store/passages';
import { countLabel } from '../text/labels';

interface Props {
  passageId: string;
  onQuestions: () => void;
  onBack: () => void;
}

export default function PassageScreen({
  passageId,
  onQuestions,
  onBack,
}: Props) {
  // Held, so that the page does not go blank as it leaves after Delete.
  const [passage] = useState(
    useAppSelector(state => selectPassage(state, passageId)),
  );
  const count = useAppSelector(
    state => selectQuestions(state, passageId).length,
  );
  return (
    passage && (
      <Reader
        passage={passage}
        onBack={onBack}
        footer={
          count > 0 && (
            <Button
              label={`Answer ${countLabel(count, 'question')}`}
              onPress={onQuestions}
            />
          )
        }
      />
    )
  );
}
