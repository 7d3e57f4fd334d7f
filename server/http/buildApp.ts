import compress from '@fastify/compress';
import jwt from '@fastify/jwt';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { LIMITS } from '../../domain/limits';
import { accountRoutes } from '../routes/accountRoutes';
import { authRoutes } from '../routes/authRoutes';
import { overviewRoutes } from '../routes/overviewRoutes';
import { photoRoutes } from '../routes/photoRoutes';
import { recordRoutes } from '../routes/recordRoutes';
import { teamRoutes } from '../routes/teamRoutes';
import { bulkWriteRoutes } from '../routes/bulkWriteRoutes';
import type { Backend } from '../services/backend';
import type { ServerSettings } from '../settings';
import { Endpoints } from './Endpoints';
import { answerError, answerNoSuchRoute } from './errorAnswers';
import { compileValidator } from './validation';
import { webApp } from './webApp';

const ACCESS_TOKEN_LIFE = '15m';
const COMPRESS_ABOVE_BYTES = 4_096;

/** Clients send a JSON content type with no body for the actions that need none. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null)
  );
}

export async function buildApp(backend: Backend, settings: ServerSettings): Promise<FastifyInstance> {
  const app = Fastify({
    // Requests are not logged: a link's token is in its address.
    logger: { level: settings.logLevel, serializers: { req: ({ method }) => ({ method }) } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies ?? false,
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 300_000,
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(() => answer => JSON.stringify(answer));
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerNoSuchRoute);
  app.decorateRequest('caller');
  acceptEmptyJson(app);

  await app.register(jwt, {
    secret: backend.secret,
    sign: { expiresIn: ACCESS_TOKEN_LIFE },
    // Endpoints checks the expiry, by the same clock as every other date.
    verify: { algorithms: ['HS256'], cache: true, ignoreExpiration: true },
  });
  await app.register(compress, { encodings: ['gzip'], threshold: COMPRESS_ABOVE_BYTES, globalDecompression: false });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tile Sales API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  const api = new Endpoints(app, backend);
  for (const routes of [authRoutes, accountRoutes, recordRoutes, overviewRoutes, bulkWriteRoutes]) routes(api);
  teamRoutes(api, settings.publicUrl);
  await app.register(async uploads => {
    await uploads.register(multipart, { limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1_024 } });
    photoRoutes(new Endpoints(uploads, backend));
  });

  const hidden = { schema: { hide: true } };
  app.get('/openapi.json', hidden, async () => app.swagger());
  for (const path of ['/', '/app']) app.get(path, hidden, (_request, reply) => reply.redirect('/app/'));
  await app.register(webApp, { prefix: '/app', webDir: settings.webDir });
  return app;
}
