export const fakeCapture = () => ({
  recognizer: { release: jest.fn(async () => {}) },
});
