import { ApiError } from '@wayword/contract/errors';

export const tooLongForModel = () =>
  new ApiError(
    'too_large',
    'The text is too long for the language model. Send a shorter one.',
  );
