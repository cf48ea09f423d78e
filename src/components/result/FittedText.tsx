import { memo, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { AppText } from '../ui';

const SMALLEST = 20;
const LARGEST = 160;

const face = (fontSize: number) => ({ fontSize, lineHeight: fontSize * 1.3 });

interface Props {
  text: string;
  /** What must not be broken across lines. */
  words: string[];
}

/** Halves the range of sizes, measuring a hidden copy, until the largest that fits is left. */
function Fit({
  text,
  height,
  largest,
}: {
  text: string;
  height: number;
  largest: number;
}) {
  const [[low, high], setRange] = useState([SMALLEST, largest]);
  const trial = Math.ceil((low + high) / 2);
  const narrow = ({ nativeEvent }: LayoutChangeEvent) =>
    setRange(
      nativeEvent.layout.height <= height ? [trial, high] : [low, trial - 1],
    );
  return (
    <>
      <AppText
        variant="display"
        centred
        allowFontScaling={false}
        style={[face(low), low < high && styles.unseen]}
      >
        {text}
      </AppText>
      {low < high && (
        <AppText
          key={trial}
          aria-hidden
          variant="display"
          allowFontScaling={false}
          onLayout={narrow}
          style={[face(trial), styles.trial, styles.unseen]}
        >
          {text}
        </AppText>
      )}
    </>
  );
}

/** A text in the largest type that fits its space. One too long for the smallest scrolls. */
export default memo(function FittedText({ text, words }: Props) {
  const [box, setBox] = useState<{ width: number; height: number }>();
  const [widestWord, setWidestWord] = useState(1);
  const largest = box
    ? Math.min(LARGEST, Math.floor((SMALLEST * box.width) / (widestWord + 1)))
    : SMALLEST;
  return (
    <View
      style={styles.space}
      onLayout={event => setBox(event.nativeEvent.layout)}
    >
      <AppText
        aria-hidden
        variant="display"
        allowFontScaling={false}
        onLayout={event => setWidestWord(event.nativeEvent.layout.width)}
        style={[face(SMALLEST), styles.ruler, styles.unseen]}
      >
        {words.join('\n')}
      </AppText>
      <ScrollView tabIndex={0} contentContainerStyle={styles.centre}>
        <Fit
          key={[largest, box?.width, box?.height].join()}
          text={text}
          height={box?.height ?? 0}
          largest={largest}
        />
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  space: { flex: 1, overflow: 'hidden' },
  centre: { flexGrow: 1, justifyContent: 'center' },
  ruler: { position: 'absolute' },
  trial: { position: 'absolute', width: '100%' },
  unseen: { opacity: 0 },
});
