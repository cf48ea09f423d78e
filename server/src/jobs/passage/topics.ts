import type { PassageRequest } from '@wayword/contract/api';
import { sample } from 'es-toolkit';

const TOPICS = [
  'a missed train',
  'a new neighbour',
  'a morning at the market',
  'a lost key',
  'the first day at work',
  'a birthday surprise',
  'a walk in the mountains',
  'a dinner that went wrong',
  'an old photograph',
  'a rainy holiday',
  'a visit to the doctor',
  'a night at a small hotel',
];

/** With nothing to go on, a model tells much the same story every time. */
export const withTopic = (request: PassageRequest): PassageRequest => ({
  ...request,
  topic:
    request.topic?.trim() ||
    (request.words?.length ? undefined : sample(TOPICS)),
});
