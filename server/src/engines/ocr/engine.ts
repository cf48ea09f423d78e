import type { OcrReply } from '@wayword/contract/api';
import type { CpuShare, MediaOptions } from '../types';
import type { PaddleFiles } from './models';
import { openPaddleFinder } from './paddle/finder';
import { openPaddleReader } from './paddle/reader';
import { decodePhoto } from './picture';

export async function openEngine(files: PaddleFiles, cpu: CpuShare) {
  const finder = await openPaddleFinder(files.detector, cpu.threads);
  const reader = await openPaddleReader(files.reader, cpu.threads);

  return async (
    image: Uint8Array,
    { signal }: MediaOptions,
  ): Promise<OcrReply> => {
    const photo = await cpu.turn(() => decodePhoto(image), signal);
    const lines: string[] = [];
    for (const box of await cpu.turn(() => finder.find(photo), signal)) {
      const words = await cpu.turn(() => reader.read(photo, box), signal);
      lines.push(words.map(word => word.text).join(' '));
    }
    return { text: lines.filter(Boolean).join('\n') };
  };
}
