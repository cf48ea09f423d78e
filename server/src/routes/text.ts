import {
  chatReply,
  chatRequest,
  passageReply,
  passageRequest,
  tokensReply,
  tokensRequest,
  translateReply,
  translateRequest,
  wordReply,
  wordRequest,
} from '@wayword/contract/api';
import { chat } from '../jobs/chat';
import { writePassage } from '../jobs/passage';
import { splitWords } from '../jobs/tokens';
import { translate } from '../jobs/translate';
import { lookUpWord } from '../jobs/word';
import { replies, STREAMS } from './openapi';
import { respond, respondOrStream } from './respond';
import type { JobRoutes } from './types';

/** The routes that take JSON. */
export const textRoutes: JobRoutes = async (app, { slots, queue }) => {
  const withTranslator = slots.translate.withEngine;
  const withTutor = slots.tutor.withEngine;
  app.removeContentTypeParser('text/plain');

  app.post('/translate', {
    schema: {
      summary: 'Translate a text',
      description: STREAMS,
      body: translateRequest,
      response: replies(translateReply),
    },
    handler: ({ body }, reply) =>
      respondOrStream(reply, context =>
        queue('translate', () => translate(withTranslator, body, context)),
      ),
  });

  app.post('/word', {
    schema: {
      summary: 'Look up a word in its sentence',
      body: wordRequest,
      response: replies(wordReply),
    },
    handler: ({ body }, reply) =>
      respond(reply, context =>
        queue('translate', () => lookUpWord(withTranslator, body, context)),
      ),
  });

  app.post('/tokens', {
    schema: {
      summary: 'Split a text into words',
      body: tokensRequest,
      response: replies(tokensReply),
    },
    handler: async ({ body }) => splitWords(body),
  });

  app.post('/chat', {
    schema: {
      summary: 'Ask the tutor',
      description: STREAMS,
      body: chatRequest,
      response: replies(chatReply),
    },
    handler: ({ body }, reply) =>
      respondOrStream(reply, context =>
        queue('tutor', () => chat(withTutor, body, context)),
      ),
  });

  app.post('/passage', {
    schema: {
      summary: 'Write a graded passage with questions',
      description: STREAMS,
      body: passageRequest,
      response: replies(passageReply),
    },
    handler: ({ body }, reply) =>
      respondOrStream(reply, context =>
        queue('tutor', () => writePassage(withTutor, body, context)),
      ),
  });
};
