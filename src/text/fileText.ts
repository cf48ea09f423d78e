import { utf8toString } from '@exodus/bytes/utf8.js';

export const MEGABYTE = 1024 * 1024;

/** Why a file can't be used, in words for the user. */
export class FileRefusal extends Error {}

/** A kind of text file that the app reads. */
export interface FileFormat<Content> {
  maxBytes: number;
  /** The refusal for a file that is not UTF-8 text. */
  notText: string;
  /** Throws a `FileRefusal` for what it can't make sense of. */
  parse(text: string): Content;
}

function decode(bytes: Uint8Array) {
  try {
    return utf8toString(bytes);
  } catch {
    return undefined;
  }
}

/** `bytes` is undefined for a file that the picker found too large. */
export function readFile<Content>(
  bytes: Uint8Array | undefined,
  format: FileFormat<Content>,
) {
  if (!bytes || bytes.length > format.maxBytes) {
    throw new FileRefusal(
      `This file is over the limit of ${format.maxBytes / MEGABYTE} MB.`,
    );
  }
  const text = decode(bytes);
  // UTF-16 can pass for UTF-8 that is full of nulls.
  if (text === undefined || text.includes('\0')) {
    throw new FileRefusal(format.notText);
  }
  return format.parse(text.replace(/^\uFEFF/, ''));
}
