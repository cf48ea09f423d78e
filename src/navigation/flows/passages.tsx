export const passageFlow = null;
