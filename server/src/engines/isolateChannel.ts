import type { EventEmitter } from 'node:events';
import { ApiError } from '@wayword/contract/errors';
import type { LanguageCode } from '@wayword/contract/languages';
import { createBirpc } from 'birpc';
import type { MediaOptions } from './types';

export type MediaWork<Reply> = (
  data: Uint8Array,
  options: MediaOptions,
) => Promise<Reply>;

export interface ChildCalls<Setup, Reply> {
  load(setup: Setup, threads: number): Promise<void>;
  run(call: number, data: Uint8Array, lang?: LanguageCode): Promise<Reply>;
  cancel(call: number): void;
  /** The turn that the child asked for has come. */
  step(turn: number): Promise<void>;
}

export interface ParentCalls {
  turn(turn: number): Promise<void>;
}

interface Peer extends Pick<EventEmitter, 'on'> {
  send?(message: object, onSent: () => void): boolean;
}

/** Calls between the server and an engine's process, from either side. */
export const connect = <Remote extends object, Local extends object>(
  peer: Peer,
  calls: Local,
) =>
  createBirpc<Remote, Local>(calls, {
    // A send fails only when the peer has gone, which each side watches for.
    post: message => peer.send?.(message, () => {}),
    on: listener => peer.on('message', listener),
    timeout: -1,
    // Cloning keeps an error's message but not its class or its code.
    serialize: message =>
      message.e instanceof ApiError
        ? { ...message, code: message.e.code }
        : message,
    deserialize: message =>
      message.code
        ? { ...message, e: new ApiError(message.code, message.e.message) }
        : message,
  });
