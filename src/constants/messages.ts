/** Wording that several features share. */
export const NEEDS_CONNECTION = 'Needs connection';
export const SAME_LANGUAGE = 'Choose two different languages';
export const NO_VOICE = 'No voice installed for this language';
