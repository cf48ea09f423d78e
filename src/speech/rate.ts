/** iOS calls normal speed 0.5 and rejects 1 and over; elsewhere it is 1. */
export const engineRate = (rate: number, platform: string) =>
  platform === 'ios' ? rate / 2 : rate;
