import type { LlamaContextSequence, Token } from 'node-llama-cpp';
import type { Instructions } from './instructions';
import { Sampler } from './sampling';
import type { Task } from './task';

/** One of a context's sequences. It keeps what it has read, for a later prompt that starts the same. */
export class Lane {
  task?: Task;
  lastUsed = 0;
  private lastPromptLength = 0;
  private readonly sampler: Sampler;

  constructor(
    private readonly sequence: LlamaContextSequence,
    private readonly instructions: Instructions,
  ) {
    this.sampler = new Sampler(sequence);
  }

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

  dispose() {
    return this.sampler.dispose();
  }

  private async evaluate(task: Task, count: number) {
    const { prompt, instruction, picking } = task.work;
    const start = this.sequence.nextTokenIndex;
    const end = start + count;
    const tokens = [...prompt, ...picking.written].slice(start, end);
    if (end >= prompt.length) {
      task.accept(await this.sampler.next(tokens, picking));
      return;
    }
    await this.sampler.next(tokens);
    if (end === instruction.length) {
      await this.instructions.remember(this.sequence);
    }
  }
}
