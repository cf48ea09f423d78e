import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { undoRating } from '../../store/study';
import { IconButton, Page, type PageProps } from '../ui';
import StepMeter from '../common/StepMeter';

/** The frame of a round: its progress, and Undo. */
export default memo(function StudyPage(
  page: Pick<PageProps, 'onBack' | 'footer' | 'children'>,
) {
  const dispatch = useAppDispatch();
  const { cardIds, reviews, isPractice } = useAppSelector(
    state => state.study.round,
  );
  return (
    <Page
      {...page}
      title={isPractice ? 'Free practice' : 'Study'}
      toolbar={<StepMeter done={reviews.length} total={cardIds.length} />}
      trailing={
        <IconButton
          glyph={Undo2}
          label="Undo last rating"
          disabled={reviews.length === 0}
          onPress={() => dispatch(undoRating())}
        />
      }
    />
  );
});
