import { setImmediate as nextCycle } from 'node:timers/promises';
import type { LlamaContext } from 'node-llama-cpp';
import type { CpuShare } from '../../types';
import { Instructions } from './instructions';
import { chooseSlot, planStep } from './plan';
import { Slot, type Task } from './slot';

/** Moves all tasks forward together, one short step for each turn on the CPU. */
export class Batcher {
  private readonly instructions = new Instructions();
  private readonly slots: Slot[];
  private readonly waiting = new Set<Task>();
  private running?: Promise<void>;

  constructor(
    context: LlamaContext,
    private readonly cpu: CpuShare,
  ) {
    this.slots = Array.from(
      { length: context.totalSequences },
      () => new Slot(context.getSequence(), this.instructions),
    );
  }

  add(task: Task) {
    this.waiting.add(task);
    this.running ??= this.run();
  }

  /** Fails what is left, and waits for the step that is under way. */
  async stop() {
    this.failAll(new Error('The language model was unloaded.'));
    await this.running;
  }

  private get tasks() {
    return [...this.slots.flatMap(slot => slot.task ?? []), ...this.waiting];
  }

  private failAll(error: unknown) {
    this.tasks.forEach(task => task.fail(error));
  }

  private async run() {
    // Calls made together start together.
    await nextCycle();
    while (this.tasks.length > 0) {
      await this.cpu
        .turn(() => this.step())
        .catch(error => this.failAll(error));
      await this.sweep();
    }
    this.running = undefined;
  }

  private async step() {
    await this.sweep();
    await this.admit();
    const counts = planStep(this.slots);
    await Promise.all(
      this.slots.map(async (slot, index) => {
        if (counts[index]) {
          // Each slot joins the batch before the next one starts to, which keeps their order.
          await nextCycle();
          await slot
            .advance(counts[index])
            .catch(error => slot.task?.fail(error));
        }
      }),
    );
  }

  private async sweep() {
    for (const task of this.waiting) {
      if (task.over) {
        this.waiting.delete(task);
      }
    }
    for (const slot of this.slots) {
      if (slot.task?.over) {
        await slot.release();
      }
    }
  }

  private async admit() {
    for (const task of this.waiting) {
      const free = this.slots.filter(slot => !slot.task);
      const slot = chooseSlot(free, task);
      // The tasks behind a new instruction usually share it, so they wait for its copy.
      if (!slot || this.slots.some(one => one.isInInstruction)) {
        return;
      }
      this.waiting.delete(task);
      await slot.begin(task).catch(error => {
        task.fail(error);
        return slot.release();
      });
    }
  }
}
