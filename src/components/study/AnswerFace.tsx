import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { memo } from 'react';
import { Text } from 'react-native';
import type { Sides } from '../../cards/sides';
import { judgeAnswer, markSlips } from '../../cards/typedAnswer';
import { themedStyles } from '../../theme';
import { Hairline, Notice, Revealed, useAnnouncement } from '../ui';
import CardSide from './CardSide';

const feedbackOn = (typed: string) =>
  ({
    right: { tone: 'accent', glyph: CircleCheck, message: 'Correct' },
    accents: { message: `Mind the accents. You typed “${typed}”.` },
    near: { message: `Nearly. You typed “${typed}”.` },
    wrong: {
      tone: 'danger',
      glyph: CircleX,
      message: `Not this time. You typed “${typed}”.`,
    },
  }) as const;

interface Props {
  sides: Sides;
  /** Empty where nothing was typed. */
  typed: string;
}

/** The back of the large card: the answer under its prompt, and how a typed answer compares. */
export default memo(function AnswerFace({ sides, typed }: Props) {
  const styles = useStyles();
  const { prompt, answer } = sides;
  const verdict = typed ? judgeAnswer(typed, answer) : undefined;
  const feedback = verdict && feedbackOn(typed)[verdict];
  const hasSlips = verdict === 'accents' || verdict === 'near';
  useAnnouncement([answer.text, feedback?.message].join('. '));
  return (
    <>
      <CardSide side={prompt} quiet />
      <Hairline />
      <Revealed>
        <CardSide side={answer}>
          {hasSlips
            ? markSlips(typed, answer).map(({ text, isMissed }, index) => (
                <Text key={index} style={isMissed && styles.missed}>
                  {text}
                </Text>
              ))
            : undefined}
        </CardSide>
        {feedback && <Notice {...feedback} />}
      </Revealed>
    </>
  );
});

const useStyles = themedStyles(colors => ({
  missed: { color: colors.warning, textDecorationLine: 'underline' },
}));
