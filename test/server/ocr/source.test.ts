import { describe, expect, it } from 'vitest';
import { ocrSource } from '../../../server/src/engines/ocr/source';

async function prepareWithout(refused) {
  const asked = [];
  const fetch = async files =>
    files.map(({ repo, file }) => {
      asked.push(repo);
      if (repo.includes(refused)) {
        throw new Error('Put the file in the models folder.');
      }
      return file;
    });
  const { fallback } = await ocrSource().prepare({ folder: '', fetch });
  return { asked, fallback };
}

describe('ocrSource', () => {
  it('needs no fallback when every file arrives', async () => {
    const { asked, fallback } = await prepareWithout('nothing');
    expect(fallback).toBeUndefined();
    expect(new Set(asked).size).toBe(8);
  });

  it('stops at a refused detector, and says that tesseract.js works alone', async () => {
    const { asked, fallback } = await prepareWithout('_det_');
    expect(asked).toHaveLength(1);
    expect(fallback).toEqual({
      model: 'tesseract.js',
      reason: expect.stringMatching(/plain print.*models folder/),
    });
  });

  it('keeps the readers that arrived, and names the scripts left to tesseract.js', async () => {
    const { fallback } = await prepareWithout('/th_');
    expect(fallback.model).toContain('PP-OCRv6');
    expect(fallback.reason).toMatch(
      /^Text in Thai and Greek is read less well/,
    );
  });
});
