import Camera from 'lucide-react-native/icons/camera';
import { memo } from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { chooseScanPair, editScanText, retake } from '../../store/scanReview';
import type { Review } from '../../store/slices/scan';
import { space, themedStyles } from '../../theme';
import ServerNotice from '../common/ServerNotice';
import OutcomeView from '../result/OutcomeView';
import { Chip, Field, useSheets } from '../ui';
import ScanPair from './ScanPair';
import ScanSheet from './ScanSheet';
import UnreadNotice from './UnreadNotice';

interface Props {
  review: Review;
}

export default memo(function ReviewSheet({ review }: Props) {
  const { text, hasUnreadLines, hasUntranslatedEdit } = review;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const sheets = useSheets();

  const close = async () => {
    if (
      !hasUntranslatedEdit ||
      (await sheets.confirm({
        title: 'Discard your changes?',
        message: "The edited text hasn't been translated.",
        action: 'Discard',
        danger: true,
      }))
    ) {
      dispatch(retake());
    }
  };

  return (
    <ScanSheet
      tall
      title="Review"
      trailing={<Chip glyph={Camera} label="Retake" onPress={close} />}
      onClose={close}
    >
      <Field
        multiline
        label="Scanned text"
        autoCorrect={false}
        value={text}
        onChangeText={edited => dispatch(editScanText(text, edited))}
        style={styles.text}
      />
      <ScanPair />
      <View style={styles.result}>
        <ServerNotice engine="translate" />
        {hasUnreadLines && <UnreadNotice />}
        <OutcomeView
          surface="scan"
          onTarget={target => dispatch(chooseScanPair({ target }))}
        />
      </View>
    </ScanSheet>
  );
});

const useStyles = themedStyles(colors => ({
  text: { maxHeight: 146 },
  // The result's cards need the ground under them, out to the sheet's edges.
  result: {
    flexGrow: 1,
    gap: space.md,
    margin: -space.lg,
    marginTop: 0,
    padding: space.lg,
    backgroundColor: colors.ground,
  },
}));
