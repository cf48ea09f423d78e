import { memo } from 'react';
import { Image, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { retake } from '../../store/scanReview';
import { space, themedStyles } from '../../theme';
import { AppText, Button, Inline, Spinner, useAnnouncement } from '../ui';

const READING = 'Reading the text';

interface Props {
  /** None while the photo is being taken. */
  uri: string | undefined;
}

/** The photo, for as long as it is being read. */
export default memo(function Still({ uri }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  useAnnouncement(READING);
  return (
    <>
      <View style={styles.frame}>
        {!!uri && (
          <Image
            accessible
            aria-label="Your photo"
            source={{ uri }}
            resizeMode="contain"
            style={styles.photo}
          />
        )}
      </View>
      <Inline style={styles.bar}>
        <Spinner label={READING} />
        <AppText variant="strong" tight style={styles.label}>
          {uri ? `${READING}…` : 'Hold still…'}
        </AppText>
        <Button
          kind="neutral"
          label="Cancel"
          onPress={() => dispatch(retake())}
        />
      </Inline>
    </>
  );
});

const useStyles = themedStyles(colors => ({
  frame: { flex: 1 },
  photo: { flex: 1, backgroundColor: colors.ground },
  bar: {
    columnGap: space.md,
    padding: space.xl,
    backgroundColor: colors.ground,
  },
  label: { flex: 1 },
}));
