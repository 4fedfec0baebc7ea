import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { ServerConfiguration } from '../configuration.js';

export function createSecurityHeaders({ publicUrl }: ServerConfiguration): RequestHandler {
  const isHttps = publicUrl.startsWith('https:');
  return helmet({
    strictTransportSecurity: isHttps,
    // Browsers log an error for these two headers over plain HTTP.
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    // The staff app loads photos from another origin during development.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', publicUrl.replace(/^http/, 'ws')],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
}
