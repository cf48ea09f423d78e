import type * as api from '@wayword/contract/api';
import type { LanguageCode } from '@wayword/contract/languages';
import type { CallContext } from '@wayword/contract/stream';

/** A file as FormData takes it: by address on a phone, as a blob in a browser. */
export type Upload = { uri: string; name: string; type: string } | Blob;

export interface Requests {
  health: undefined;
  translate: api.TranslateRequest;
  word: api.WordRequest;
  tokens: api.TokensRequest;
  ocr: { image: Upload; lang?: LanguageCode };
  transcribe: { audio: Upload; lang?: LanguageCode };
  chat: api.ChatRequest;
  passage: api.PassageRequest;
}

export interface Replies {
  health: api.HealthReply;
  translate: api.TranslateReply;
  word: api.WordReply;
  tokens: api.TokensReply;
  ocr: api.OcrReply;
  transcribe: api.TranscribeReply;
  chat: api.ChatReply;
  passage: api.PassageReply;
}

export type Route = keyof Requests;

export interface Server {
  address: string;
  token: string;
}

export interface BackendCall extends CallContext {
  server: Server;
}

/** One function a route. Each rejects with a `BackendError`. */
export type Backend = {
  [Name in Route]: (
    request: Requests[Name],
    call: BackendCall,
  ) => Promise<Replies[Name]>;
};
