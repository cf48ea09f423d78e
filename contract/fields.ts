import * as z from 'zod';
import { AUTO, LANGUAGE_CODES } from './languages';

export const languageCode = z.enum(LANGUAGE_CODES);
export const sourceCode = z.enum([AUTO, ...LANGUAGE_CODES]);

export const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1'] as const;
export const level = z.enum(LEVELS);
export type Level = z.infer<typeof level>;

/** Text with something in it besides white space. */
export const filledText = (max: number) =>
  z.string().max(max).regex(/\S/, 'must not be blank');

/** A piece of a text. Joined in order, the pieces give the text back exactly. */
export const token = z.object({ text: z.string(), isWord: z.boolean() });
export type Token = z.infer<typeof token>;

export const question = z.object({
  prompt: z.string(),
  choices: z.array(z.string()).length(4),
  correctIndex: z.int().min(0).max(3),
});
export type PassageQuestion = z.infer<typeof question>;
