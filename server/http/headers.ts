import type {RequestHandler} from 'express';
import helmet from 'helmet';

/** The API serves no pages, so it allows a browser nothing and omits the headers that only pages need. */
export const securityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {defaultSrc: ["'none'"], frameAncestors: ["'none'"]},
  },
  xFrameOptions: {action: 'deny'},
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

/** Replies are personal or live unless their route says otherwise. */
export const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
