import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import {
  CAPABILITIES_PATH,
  TRANSLATE_PATH,
  translationRequestSchema,
} from '../../../src/core/api/translation';
import { USAGE_PATH, usageReportSchema } from '../../../src/core/api/usage';
import { ApiError } from '../apiError';
import type { Settings } from '../settings';
import { getCapabilities, translateText } from '../translation/translateText';
import type { TranslationProvider } from '../translation/translationProvider';
import { recordUsage } from '../usage/recordUsage';
import type { UsageRepository } from '../usage/usageRepository';
import { parseBody } from './parseBody';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export interface ApiOptions {
  readonly settings: Settings;
  /** In order of preference. */
  readonly translationProviders: readonly TranslationProvider[];
  readonly usageRepository: UsageRepository;
}

export async function registerApiRoutes(
  app: FastifyInstance,
  { settings, translationProviders, usageRepository }: ApiOptions,
): Promise<void> {
  // A page on any origin can post text/plain without a CORS preflight.
  app.removeContentTypeParser('text/plain');
  await app.register(cors, {
    origin: settings.corsOrigins,
    methods: ['POST'],
    allowedHeaders: ['Content-Type'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { after }) =>
      new ApiError('rateLimited', `Too many requests; retry in ${after}`),
  });

  // Each route that has this configuration counts its requests separately.
  const config = { rateLimit: { max: settings.rateLimitPerMinute, timeWindow: '1 minute' } };

  app.get(CAPABILITIES_PATH, { config }, () => getCapabilities(translationProviders));

  app.post(TRANSLATE_PATH, { config }, (request) =>
    translateText(translationProviders, parseBody(translationRequestSchema, request.body)),
  );

  app.post(USAGE_PATH, { config }, async (request, reply) => {
    await recordUsage(usageRepository, parseBody(usageReportSchema, request.body), new Date());
    return reply.code(204).send();
  });
}
