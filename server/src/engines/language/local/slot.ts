import type {
  LlamaContextSequence,
  SequenceEvaluateOptions,
  Token,
} from 'node-llama-cpp';
import type { Instructions } from './instructions';

export interface Task {
  prompt: Token[];
  /** The start of `prompt` that may be shared with other tasks; often empty. */
  instruction: Token[];
  sampling: SequenceEvaluateOptions;
  /** Finished, failed or no longer wanted. */
  readonly over: boolean;
  accept(token: Token): void;
  fail(error: unknown): void;
}

/** One of a context's sequences. It keeps what it has read, for a later prompt that starts the same. */
export class Slot {
  task?: Task;
  lastUsed = 0;
  private lastPromptLength = 0;
  private reply?: ReturnType<LlamaContextSequence['evaluate']>;

  constructor(
    private readonly sequence: LlamaContextSequence,
    private readonly instructions: Instructions,
  ) {}

  /** How many of the first `tokens` need not be read again. */
  holds(tokens: Token[]) {
    return this.sequence.compareContextTokens(tokens).firstDifferentIndex;
  }

  /** Whether `prompt` would lose nothing of the last prompt here. */
  isContinuedBy(prompt: Token[]) {
    return this.holds(prompt) >= this.lastPromptLength;
  }

  /** Tokens to read before the model must pause: to the end of a new instruction, or of the prompt. */
  get unread() {
    const { instruction = [], prompt = [] } = this.task ?? {};
    const end = this.isInInstruction ? instruction.length : prompt.length;
    return Math.max(0, end - this.sequence.nextTokenIndex);
  }

  get isInInstruction() {
    return this.sequence.nextTokenIndex < (this.task?.instruction.length ?? 0);
  }

  async begin(task: Task) {
    const { prompt, instruction } = task;
    this.task = task;
    this.lastUsed = performance.now();
    this.lastPromptLength = prompt.length;
    if (this.holds(instruction) < instruction.length) {
      await this.instructions.restore(instruction, this.sequence);
    }
    // Only an identical start is kept, so no other text can colour this reply.
    // The last token is always read, since reading it gives the reply's first.
    await this.sequence.adaptStateToTokens(prompt.slice(0, -1), false);
  }

  /** Reads `count` tokens of the prompt, and writes one token if that leaves none to read. */
  async advance(count: number) {
    const { task, sequence } = this;
    if (!task) {
      return;
    }
    const end = sequence.nextTokenIndex + count;
    const tokens = task.prompt.slice(sequence.nextTokenIndex, end);
    if (end < task.prompt.length) {
      await sequence.evaluateWithoutGeneratingNewTokens(tokens);
      if (end === task.instruction.length) {
        await this.instructions.remember(sequence);
      }
      return;
    }
    this.reply ??= sequence.evaluate(tokens, {
      ...task.sampling,
      yieldEogToken: true,
    });
    const next = await this.reply.next();
    if (next.done) {
      throw new Error('The model gave no token.');
    }
    task.accept(next.value);
  }

  async release() {
    await this.reply?.return();
    this.reply = undefined;
    this.task = undefined;
  }
}
