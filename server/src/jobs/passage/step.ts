import type { Generator } from '../../engines/types';

/** What one step of writing a passage works with. */
export interface Step {
  generator: Generator;
  signal: AbortSignal;
  /** Takes the share of the step that is done. Call it often: the app gives up on a silent server. */
  report(share: number): void;
}
