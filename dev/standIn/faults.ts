/** The ways in which the stand-in can be set to misbehave. */
export const FAULTS = {
  none: 'Answer normally',
  delay: 'Delay past the time-out',
  daily_limit: 'Answer 429',
  internal: 'Answer 500',
};

export type Fault = keyof typeof FAULTS;
