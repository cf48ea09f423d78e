import * as z from 'zod';
import {
  filledText,
  languageCode,
  level,
  question,
  sourceCode,
  token,
} from './fields';
import { LIMITS } from './limits';

export const translateRequest = z.object({
  text: filledText(LIMITS.text),
  source: sourceCode,
  target: languageCode,
  likely: z
    .array(languageCode)
    .max(LIMITS.likelyLanguages)
    .optional()
    .describe('Languages that win a doubtful detection.'),
});
export const translateReply = z.object({
  translatedText: z.string(),
  detectedLang: languageCode,
  romanization: z.string().optional().describe('How the translation reads.'),
  sourceRomanization: z
    .string()
    .optional()
    .describe('How the source text reads.'),
  tokens: z.array(token).optional(),
});
export type TranslateRequest = z.infer<typeof translateRequest>;
export type TranslateReply = z.infer<typeof translateReply>;

export const wordRequest = z.object({
  word: filledText(LIMITS.word),
  source: sourceCode,
  target: languageCode,
  sentence: z
    .string()
    .max(LIMITS.text)
    .optional()
    .describe('The sentence that the word stands in.'),
});
export const wordReply = z.object({
  translation: z.string(),
  alternatives: z.array(z.string()).optional(),
  romanization: z.string().optional().describe('How the translation reads.'),
  sourceRomanization: z.string().optional().describe('How the word reads.'),
});
export type WordRequest = z.infer<typeof wordRequest>;
export type WordReply = z.infer<typeof wordReply>;

export const ocrReply = z.object({
  text: z.string().describe('Empty when the photo holds no text.'),
  unreadLines: z
    .int()
    .optional()
    .describe('Lines that were found but could not be read.'),
});
export type OcrReply = z.infer<typeof ocrReply>;

export const transcribeReply = z.object({
  text: z.string().describe('Empty when the clip holds no speech.'),
  detectedLang: languageCode.optional(),
});
export type TranscribeReply = z.infer<typeof transcribeReply>;

const chatMessage = z.discriminatedUnion('role', [
  z.object({ role: z.literal('user'), text: filledText(LIMITS.userMessage) }),
  z.object({
    role: z.literal('assistant'),
    text: filledText(LIMITS.tutorMessage),
  }),
]);
export const chatRequest = z.object({
  messages: z.array(chatMessage).min(1).max(LIMITS.chatMessages),
  learning: languageCode.optional(),
  native: languageCode.optional(),
  about: z
    .string()
    .max(LIMITS.about)
    .optional()
    .describe('The text under discussion.'),
});
export const chatReply = z.object({ reply: z.string() });
export type ChatMessage = z.infer<typeof chatMessage>;
export type ChatRequest = z.infer<typeof chatRequest>;
export type ChatReply = z.infer<typeof chatReply>;

export const passageRequest = z.object({
  lang: languageCode,
  level,
  topic: z.string().max(LIMITS.topic).optional(),
  words: z
    .array(filledText(LIMITS.word))
    .max(LIMITS.passageWords)
    .optional()
    .describe('Words to work into the passage.'),
});
export const passageReply = z.object({
  body: z.string(),
  questions: z.array(question),
  tokens: z.array(token).optional(),
});
export type PassageRequest = z.infer<typeof passageRequest>;
export type PassageReply = z.infer<typeof passageReply>;

/** Splits a reader's own text into tappable words; no model runs. */
export const tokensRequest = translateRequest.pick({
  text: true,
  source: true,
  likely: true,
});
export const tokensReply = z.object({
  tokens: z.array(token),
  detectedLang: languageCode,
});
export type TokensRequest = z.infer<typeof tokensRequest>;
export type TokensReply = z.infer<typeof tokensReply>;

export const ENGINE_NAMES = [
  'translate',
  'ocr',
  'transcribe',
  'tutor',
] as const;
export type EngineName = (typeof ENGINE_NAMES)[number];

const engineHealth = z.object({
  state: z.enum(['loading', 'ready', 'failed']),
  model: z.string(),
  progress: z.number().min(0).max(1).optional(),
  reason: z.string().optional(),
});
export const healthReply = z.object({
  engines: z.record(z.enum(ENGINE_NAMES), engineHealth),
});
export type EngineHealth = z.infer<typeof engineHealth>;
export type HealthReply = z.infer<typeof healthReply>;
