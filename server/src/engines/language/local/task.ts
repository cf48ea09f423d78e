import { setMaxListeners } from 'node:events';
import type { Token } from 'node-llama-cpp';
import type { Generated } from '../../types';
import type { Picking } from './sampling';

/** A generation in the model's own terms. */
export interface Work {
  prompt: Token[];
  /** The start of `prompt` that may be copied to other sequences; often empty. */
  instruction: Token[];
  picking: Picking;
  signal: AbortSignal;
  /** Gives the finished reply once `token` has ended it. */
  onToken(token: Token): Generated | undefined;
}

/** Work that someone waits for. An abort ends the wait at once, even in the middle of a step. */
export class Task {
  /** Finished, failed or no longer wanted. */
  over = false;

  constructor(
    readonly work: Work,
    private readonly resolve: (reply: Generated) => void,
    private readonly reject: (error: unknown) => void,
  ) {
    // Every line of a menu listens to the one signal.
    setMaxListeners(0, work.signal);
    work.signal.addEventListener('abort', this.abort);
  }

  accept(token: Token) {
    const reply = !this.over && this.work.onToken(token);
    if (reply) {
      this.end();
      this.resolve(reply);
    }
  }

  fail(error: unknown) {
    this.end();
    this.reject(error);
  }

  private readonly abort = () => this.fail(this.work.signal.reason);

  private end() {
    this.over = true;
    this.work.signal.removeEventListener('abort', this.abort);
  }
}
