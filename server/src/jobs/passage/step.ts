import type { Generator } from '../../engines/types';

/** What one step of writing a passage works with. */
export interface Step {
  generator: Generator;
  signal: AbortSignal;
  /** Call it often, with the share of the step done if known: the app gives up on a silent server. */
  report(share?: number): void;
}
