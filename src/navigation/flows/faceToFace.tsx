export const faceToFaceFlow = null;
