import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LRUCache } from 'lru-cache';
import type { LlamaContextSequence, Token } from 'node-llama-cpp';

const MAX_BYTES = 32 * 1024 * 1024;

/** node-llama-cpp moves a sequence's state only through a file. */
async function withFile(work: (file: string) => Promise<void>) {
  const folder = await mkdtemp(path.join(tmpdir(), 'wayword-instruction-'));
  try {
    await work(path.join(folder, 'state'));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/**
 * The model's state after each recent instruction. An instruction is often
 * longer than the sentence that follows it, and copying it costs next to nothing.
 */
export class Instructions {
  private readonly states = new LRUCache<string, Buffer>({
    maxSize: MAX_BYTES,
    sizeCalculation: state => state.length,
  });

  /** `sequence` must hold an instruction and nothing more. */
  remember(sequence: LlamaContextSequence) {
    return withFile(async file => {
      await sequence.saveStateToFile(file);
      this.states.set(sequence.contextTokens.join(), await readFile(file));
    });
  }

  /** Leaves `sequence` as it is when the instruction is not known. */
  async restore(instruction: Token[], sequence: LlamaContextSequence) {
    const state = this.states.get(instruction.join());
    if (state) {
      await withFile(async file => {
        await writeFile(file, state);
        // The risk is a state from another model, which this never is.
        await sequence.loadStateFromFile(file, { acceptRisk: true });
      });
    }
  }
}
