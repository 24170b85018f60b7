import { z } from 'zod';

import { definePublicRoute, defineRoute, type Route } from '../http/route';
import { createSession, deleteSession, refreshSession } from './sessions';
import { redeemSignInCode, sendSignInCode } from './signInCodes';

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export const sessionSchema = tokenPairSchema
  .extend({ user: z.object({ id: z.string(), email: z.string() }) })
  .meta({ id: 'Session' });

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/request-code',
    summary: 'Mail a sign-in code',
    body: z.object({ email: emailSchema, intent: z.enum(['sign_in', 'sign_up']) }),
    status: 202,
    handle: ({ body, request, services }) => sendSignInCode(services, { ...body, ipAddress: request.ip ?? '' }),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session',
    body: z.object({
      email: emailSchema,
      code: z
        .string()
        .trim()
        .regex(/^\d{6}$/, 'Code must have 6 digits'),
    }),
    response: sessionSchema,
    async handle({ body, services }) {
      const user = await redeemSignInCode(services, body.email, body.code);
      return { ...(await createSession(services, user.id)), user };
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new token pair',
    body: z.object({ refreshToken: z.string().max(200) }),
    response: tokenPairSchema,
    handle: ({ body, services }) => refreshSession(services, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End the current session',
    status: 204,
    handle: ({ userId, sessionId, services }) => deleteSession(services, { userId, sessionId }),
  }),
];
