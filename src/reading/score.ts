import type { Attempt, Question } from '../types/passage';

export const scoreOf = (questions: Question[], answers: number[]) => ({
  score: questions.filter(
    (question, index) => question.correctIndex === answers[index],
  ).length,
  total: questions.length,
});

export const scoreLabel = ({
  score,
  total,
}: Pick<Attempt, 'score' | 'total'>) => `${score}/${total}`;
