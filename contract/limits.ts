/** The schemas count an emoji as one character. A text box counts two, so what it allows always passes. */
export const LIMITS = {
  text: 2000,
  chunkBytes: 450,
  word: 100,
  topic: 100,
  chatMessages: 20,
  userMessage: 1000,
  tutorMessage: 8000,
  about: 4000,
  passageWords: 12,
  likelyLanguages: 8,
  imageBytes: 15 * 1024 * 1024,
  imagePixels: 64_000_000,
  audioSeconds: 60,
  audioGraceSeconds: 2,
} as const;
