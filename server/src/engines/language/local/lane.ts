import type { LlamaContextSequence, Token } from 'node-llama-cpp';
import type { Instructions } from './instructions';
import type { Task } from './task';

/** One of a context's sequences. It keeps what it has read, for a later prompt that starts the same. */
export class Lane {
  task?: Task;
  lastUsed = 0;
  private lastPromptLength = 0;
  private writing?: ReturnType<LlamaContextSequence['evaluate']>;

  constructor(
    private readonly sequence: LlamaContextSequence,
    private readonly instructions: Instructions,
  ) {}

  /** How many of the first `tokens` need not be read again. */
  holds(tokens: Token[]) {
    return this.sequence.compareContextTokens(tokens).firstDifferentIndex;
  }

  /** Whether taking `prompt` would lose nothing of the last prompt here. */
  isContinuedBy(prompt: Token[]) {
    return (
      this.holds(prompt) >=
      Math.min(this.lastPromptLength, this.sequence.nextTokenIndex)
    );
  }

  get isReadingInstruction() {
    return (
      this.sequence.nextTokenIndex < (this.task?.work.instruction.length ?? 0)
    );
  }

  /** Tokens to the end of a new instruction, or of the prompt, or else the one just written. */
  get pending() {
    const { instruction = [], prompt = [] } = this.task?.work ?? {};
    const end = this.isReadingInstruction ? instruction.length : prompt.length;
    return Math.max(1, end - this.sequence.nextTokenIndex);
  }

  /** Keeps only a start that is the same token for token, so that no other text can colour the reply. */
  async begin(task: Task) {
    const { sequence } = this;
    const { prompt, instruction } = task.work;
    this.task = task;
    this.lastUsed = performance.now();
    this.lastPromptLength = prompt.length;
    // The last token is always read, since that gives the reply's first.
    const reusable = prompt.slice(0, -1);
    // A recurrent model can't go back, and the library would read it all again in one step.
    if (
      sequence.needsCheckpoints &&
      this.holds(reusable) < sequence.nextTokenIndex
    ) {
      await sequence.clearHistory();
    }
    if (this.holds(instruction) < instruction.length) {
      await this.instructions.restore(instruction, sequence);
    }
    await sequence.adaptStateToTokens(reusable, false);
  }

  /** Takes in `count` pending tokens, and writes one if that leaves none of the prompt. */
  async advance(count: number) {
    const { task } = this;
    if (task && !task.over) {
      await this.evaluate(task, count).catch(error => task.fail(error));
    }
  }

  private async evaluate(task: Task, count: number) {
    const { sequence } = this;
    const { prompt, instruction, sampling } = task.work;
    const end = sequence.nextTokenIndex + count;
    const tokens = prompt.slice(sequence.nextTokenIndex, end);
    if (end < prompt.length) {
      await sequence.evaluateWithoutGeneratingNewTokens(tokens);
      if (end === instruction.length) {
        await this.instructions.remember(sequence);
      }
      return;
    }
    this.writing ??= sequence.evaluate(tokens, sampling);
    const next = await this.writing.next();
    if (next.done) {
      throw new Error('The model gave no token.');
    }
    task.accept(next.value);
  }

  async release() {
    await this.writing?.return();
    this.writing = undefined;
    this.task = undefined;
  }
}
