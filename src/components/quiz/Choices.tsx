import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { memo } from 'react';
import { View } from 'react-native';
import { corner, space, themedStyles } from '../../theme';
import { AppText, Icon, Revealed, Tappable, useAnnouncement } from '../ui';

const MARKS = {
  correct: { glyph: CircleCheck, tone: 'accent' },
  wrong: { glyph: CircleX, tone: 'danger' },
} as const;

interface Props {
  choices: string[];
  correctIndex: number;
  /** Once there is one, the choices are marked and can't be changed. */
  chosenIndex: number | undefined;
  onChoose: (index: number) => void;
}

export default memo(function Choices({
  choices,
  correctIndex,
  chosenIndex,
  onChoose,
}: Props) {
  const styles = useStyles();
  const isAnswered = chosenIndex !== undefined;
  const marks: Record<number, keyof typeof MARKS> = isAnswered
    ? { [chosenIndex]: 'wrong', [correctIndex]: 'correct' }
    : {};
  const verdict =
    chosenIndex === correctIndex
      ? 'Correct'
      : `The answer is ${choices[correctIndex]}`;
  useAnnouncement(isAnswered ? verdict : undefined);

  return (
    <View style={styles.choices}>
      {choices.map((choice, index) => {
        const mark = marks[index];
        return (
          <Tappable
            key={choice}
            aria-label={mark ? `${choice}, ${mark}` : choice}
            onPress={() => isAnswered || onChoose(index)}
            style={[styles.choice, mark && styles[mark]]}
          >
            <AppText variant="large" style={styles.text}>
              {choice}
            </AppText>
            {mark && (
              <Revealed>
                <Icon {...MARKS[mark]} />
              </Revealed>
            )}
          </Tappable>
        );
      })}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  choices: { gap: space.sm },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
  correct: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
}));
