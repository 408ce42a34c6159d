import type {RequestHandler} from 'express';
import {ipKeyGenerator, rateLimit} from 'express-rate-limit';

/** Some proxies forward `192.0.2.1:5000` or `[2001:db8::1]:5000`, with a new port for each connection. */
function removePort(address: string): string {
  return address.replace(/^(?:([\d.]+)|\[(.+)\])(?::\d+)?$/, '$1$2');
}

export function createUploadLimiter(uploadsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: uploadsPerMinute,
    keyGenerator: ({ip = ''}) => ipKeyGenerator(removePort(ip)),
    standardHeaders: true,
    legacyHeaders: false,
    message: {
      error: `Too many uploads: the limit is ${uploadsPerMinute} a minute.`,
    },
  });
}
