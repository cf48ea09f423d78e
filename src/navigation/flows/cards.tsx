export const cardFlow = null;
