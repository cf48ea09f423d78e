import { translatorSource, tutorSource } from './engines/language/sources';
import { ocrSource } from './engines/ocr/source';
import { whisperSource } from './engines/whisper/source';
import { runServer } from './run';

await runServer(settings => ({
  translate: translatorSource(settings.translator),
  ocr: ocrSource(),
  transcribe: whisperSource(),
  tutor: tutorSource(settings.tutor),
}));
