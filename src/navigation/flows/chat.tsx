export const chatFlow = null;
