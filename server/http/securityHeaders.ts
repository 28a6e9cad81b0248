import helmet from '@fastify/helmet';
import type {Api} from '@skyperch/server/http/api';

const SELF = "'self'";
const INLINE = "'unsafe-inline'";
const LOCAL_SOURCES = [SELF, 'blob:', 'data:'];

export async function addSecurityHeaders(api: Api): Promise<void> {
  await api.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: LOCAL_SOURCES,
        // The map is a sandboxed srcdoc iframe with an inline script, and a srcdoc document inherits this policy.
        scriptSrc: [SELF, INLINE],
        scriptSrcAttr: ["'none'"],
        styleSrc: [SELF, INLINE],
        workerSrc: [SELF, 'blob:'],
        objectSrc: ["'none'"],
        baseUri: [SELF],
        frameAncestors: [SELF],
      },
    },
    // The platform sign-in popup returns its result through window.opener, which any opener policy sets to null.
    crossOriginOpenerPolicy: false,
    // The website may be hosted on another origin than the tiles.
    crossOriginResourcePolicy: {policy: 'cross-origin'},
  });
}
