import { ApiError } from '@wayword/contract/errors';
import { isLanguageCode } from '@wayword/contract/languages';
import type * as z from 'zod';

/** zod checks every item before it counts them, which is slow on a list of thousands. */
const LONGEST_CHECKED_LIST = 100;

const isHugeList = (value: unknown) =>
  Array.isArray(value) && value.length > LONGEST_CHECKED_LIST;

const isUnknownLanguage = (issue: z.core.$ZodIssue) =>
  issue.code === 'invalid_value' &&
  typeof issue.input === 'string' &&
  issue.values.some(value => isLanguageCode(String(value)));

/** Made of the schema's own names and limits, so it can't quote the request. */
function refusalOf(issue: z.core.$ZodIssue) {
  const field = issue.path.join('.') || 'body';
  if (isUnknownLanguage(issue)) {
    return new ApiError(
      'unsupported_language',
      `${field}: this language is not supported.`,
    );
  }
  const problem = issue.input === undefined ? 'missing' : issue.message;
  return new ApiError(
    issue.code === 'too_big' ? 'too_large' : 'bad_request',
    `${field}: ${problem}.`,
  );
}

export function validate<T>(
  schema: z.ZodType<T>,
  body: unknown,
): { value: T } | { error: ApiError } {
  if (body instanceof Object && Object.values(body).some(isHugeList)) {
    return { error: new ApiError('too_large', 'A list has too many items.') };
  }
  const result = schema.safeParse(body, { reportInput: true });
  return result.success
    ? { value: result.data }
    : { error: refusalOf(result.error.issues[0]!) };
}
