export const phrasebookFlow = null;
