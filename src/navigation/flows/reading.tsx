export const readingFlow = null;
