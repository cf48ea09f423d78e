import { ApiError, type ErrorCode } from '@wayword/contract/errors';
import { isLanguageCode } from '@wayword/contract/languages';
import type * as z from 'zod';

/** zod checks every item before it counts them, which is slow on a list of thousands. */
const LONGEST_CHECKED_LIST = 100;

const isHugeList = (value: unknown) =>
  Array.isArray(value) && value.length > LONGEST_CHECKED_LIST;

const wantsLanguage = (issue: z.core.$ZodIssue) =>
  issue.code === 'invalid_value' &&
  issue.values.some(value => isLanguageCode(String(value)));

/** Made of the schema's own names and limits, so it can't quote the request. */
function refusalOf(issue: z.core.$ZodIssue) {
  const field = issue.path.join('.') || 'body';
  const refusal = (code: ErrorCode, problem: string) =>
    new ApiError(code, `${field}: ${problem}.`);

  if (issue.input === undefined) {
    return refusal('bad_request', 'missing');
  }
  if (wantsLanguage(issue)) {
    return typeof issue.input === 'string'
      ? refusal('unsupported_language', 'this language is not supported')
      : refusal('bad_request', 'must be a language code');
  }
  return refusal(
    issue.code === 'too_big' ? 'too_large' : 'bad_request',
    issue.message,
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
