import cors from 'cors';
import express, { type Express } from 'express';
import { z } from 'zod';

import { sessionSchema } from '../src/auth/routes';
import { createSession } from '../src/auth/sessions';
import { createApp } from '../src/createApp';
import { createErrorHandler } from '../src/http/errorHandler';
import { Problem } from '../src/http/problem';
import { definePublicRoute, type Route } from '../src/http/route';
import { createRouter } from '../src/http/router';
import type { Services } from '../src/services';
import { seedDemoMember } from './demo/seedDemoMember';
import type { FakeMailer } from './fakeMailer';

const LOOPBACK_ADDRESS_PATTERN = /^(::1|(::ffff:)?127(\.\d+){3})$/;
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

function createDevRoutes(mailer: FakeMailer): Route[] {
  return [
    definePublicRoute({
      method: 'get',
      path: '/dev/sign-in-code',
      summary: 'Read the latest code mailed to an address',
      query: z.object({ email: z.string() }),
      response: z.object({ code: z.string().nullable() }),
      async handle({ query, request }) {
        if (!LOOPBACK_ADDRESS_PATTERN.test(request.socket.remoteAddress ?? '')) {
          throw new Problem(403, 'loopback_only', 'Sign-in codes are served to loopback addresses only');
        }
        return { code: mailer.findCode(query.email) };
      },
    }),
    definePublicRoute({
      method: 'post',
      path: '/dev/demo-session',
      summary: 'Sign in as the demo member',
      response: sessionSchema,
      async handle({ services }) {
        const user = await seedDemoMember(services.pool, services.getNow());
        return { ...(await createSession(services, user.id)), user };
      },
    }),
  ];
}

/** Wraps the production app with the dev routes and with CORS for the browser preview. */
export function createDevApp(services: Services & { mailer: FakeMailer }, extraRoutes: Route[] = []): Express {
  return express()
    .use(cors({ origin: LOOPBACK_ORIGIN_PATTERN, maxAge: 3600 }))
    .use(createRouter([...createDevRoutes(services.mailer), ...extraRoutes], services))
    .use(createErrorHandler(services.logger))
    .use(createApp(services));
}
