import { languageName, type LanguageCode } from '@wayword/contract/languages';
import { excerpt } from '../text/fit';

const QUESTIONS = [
  'Explain this grammar',
  'Give 3 example sentences',
  'What does this phrase imply?',
];

const SCENES = {
  'At a café': "You're the waiter at a café and I'm ordering",
  'At a hotel': "You're the receptionist at a hotel and I'm checking in",
  'Asking for directions': "You're a local and I'm asking you the way",
};

/** Leaves room in the message for the learner's own words. */
const LONGEST_QUOTE = 600;

interface Starter {
  label: string;
  /** What it puts in the composer. */
  text: string;
}

/** `subject` is what "this" means. With none, the learner goes on to type it. */
export const questionStarters = (subject: string | undefined): Starter[] => [
  ...QUESTIONS.map(label => ({
    label,
    text: `${label.replace(/\b$/, ':')} ${subject ? `“${excerpt(subject, LONGEST_QUOTE)}”` : ''}`,
  })),
  { label: 'Correct my sentence', text: 'Correct my sentence: ' },
];

export const rolePlayStarters = (lang: LanguageCode): Starter[] =>
  Object.entries(SCENES).map(([label, scene]) => ({
    label,
    text: `Let's role-play in ${languageName(lang)}. ${scene}. You start.`,
  }));
