export * from './colors';
export * from './palettes';
export * from './scales';
