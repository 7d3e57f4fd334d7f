import { extname } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { answerNoSuchRoute } from './errorAnswers';

const SELF = "'self'";
const NONE = "'none'";
// The build puts a hash of their contents in these files' names.
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** The web build, under the prefix that it is registered with. */
export async function webApp(app: FastifyInstance, { webDir }: { webDir: string }): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:'],
        connectSrc: [SELF, 'data:', 'blob:'],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [SELF],
      },
    },
    // A shop may use plain HTTP on its own network, where these would break the app or be ignored with a warning.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  await app.register(staticFiles, {
    root: webDir,
    dotfiles: 'allow',
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader('cache-control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });
  // The app's own routes all load index.html; a missing file stays missing.
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    return ['GET', 'HEAD'].includes(request.method) && !extname(path) ? reply.sendFile('index.html') : answerNoSuchRoute(request, reply);
  });
}
