import { setImmediate as nextCycle } from 'node:timers/promises';
import type { LlamaContext } from 'node-llama-cpp';
import type { CpuShare, Generated } from '../../types';
import type { Workload } from '../types';
import { Instructions } from './instructions';
import { Lane } from './lane';
import { laneForConversation, planStep } from './plan';
import { Task, type Work } from './task';

/**
 * Moves all tasks forward together, one short step for each turn on the CPU.
 * llama.cpp shares a pass over the weights only between neighbouring sequences
 * that join the batch in order, so the lanes are kept in order and free of gaps.
 */
export class Batcher {
  private readonly lanes: Lane[];
  private waiting: Task[] = [];
  private running?: Promise<void>;

  constructor(
    context: LlamaContext,
    private readonly workload: Workload,
    private readonly cpu: CpuShare,
  ) {
    const instructions = new Instructions();
    this.lanes = Array.from(
      { length: workload.sequences },
      () => new Lane(context.getSequence(), instructions),
    );
  }

  submit(work: Work) {
    return new Promise<Generated>((resolve, reject) => {
      work.signal.throwIfAborted();
      this.waiting.push(new Task(work, resolve, reject));
      this.running ??= this.run();
    });
  }

  /** Fails what is left, and waits for the step that is under way. */
  async dispose() {
    this.failAll(new Error('The language model was unloaded.'));
    await this.running;
    await Promise.all(this.lanes.map(lane => lane.dispose()));
  }

  private get tasks() {
    return [...this.lanes.flatMap(lane => lane.task ?? []), ...this.waiting];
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
      this.sweep();
    }
    this.running = undefined;
  }

  private async step() {
    this.sweep();
    await this.admit();
    for (const { lanes, count } of planStep(
      this.lanes.filter(lane => lane.task),
    )) {
      await Promise.all(
        lanes.map(async lane => {
          // Each lane is in the batch before the next one wakes, and the library sends it a cycle later.
          await nextCycle();
          await lane.advance(count);
        }),
      );
    }
  }

  private sweep() {
    this.waiting = this.waiting.filter(task => !task.over);
    for (const lane of this.lanes) {
      if (lane.task?.over) {
        lane.task = undefined;
      }
    }
  }

  private async admit() {
    const free = () => this.lanes.filter(lane => !lane.task);
    // With the longest first, the lanes empty from the far end.
    const next = this.waiting
      .slice(0, free().length)
      .sort((a, b) => b.work.prompt.length - a.work.prompt.length);
    for (const task of next) {
      // The tasks behind a new instruction mostly share it, so they wait for its copy.
      if (this.lanes.some(lane => lane.isReadingInstruction)) {
        return;
      }
      const lane = this.workload.followUps
        ? laneForConversation(free(), task.work)
        : free()[0];
      this.waiting = this.waiting.filter(other => other !== task);
      await lane?.begin(task).catch(error => task.fail(error));
    }
  }
}
