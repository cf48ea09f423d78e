export const fakeDocuments = () => ({ save: jest.fn(async () => true) });
