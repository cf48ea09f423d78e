import type { EngineName } from '@wayword/contract/api';

export const ENGINE_LABELS: Record<EngineName, string> = {
  translate: 'Translation',
  ocr: 'Scanning',
  transcribe: 'Voice input',
  tutor: 'The tutor',
};
