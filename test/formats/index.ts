// What a release of each format stored. Add a sample for a new format, and never change an old one.
import stored1 from './stored-1.json';

export const FORMAT_1 = stored1;

export const asEntries = sample =>
  Object.fromEntries(
    Object.entries(sample).map(([key, value]) => [key, JSON.stringify(value)]),
  );
