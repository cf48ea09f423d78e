/** The picker gives `file`, which is also where a saved file lands. */
export function fakeDocuments() {
  const documents = {
    file: undefined,
    pick: jest.fn(async maxBytes => {
      if (documents.file) {
        const { name, text, bytes = Buffer.from(text) } = documents.file;
        return { name, bytes: bytes.length > maxBytes ? undefined : bytes };
      }
    }),
    save: jest.fn(async file => {
      documents.file = file;
      return true;
    }),
  };
  return documents;
}
