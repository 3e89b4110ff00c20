import { type KeyObject, randomUUID } from 'node:crypto';

import { z } from 'zod';

import { FCM_IDENTITY } from './credentials';
import {
  MAX_PAYLOAD_BYTES,
  type MockReply,
  type MockRequest,
  type MockResponse,
  type Provider,
} from './mockServer';
import type { PushFault, PushInbox } from './pushInbox';
import { parseJson, verifyJwt } from './verification';

const SEND_PATH = `/v1/projects/${FCM_IDENTITY.projectId}/messages:send`;
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const FCM_ERROR_TYPE = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';

const claimsSchema = z.object({
  scope: z.literal('https://www.googleapis.com/auth/firebase.messaging'),
  exp: z.number(),
});

const requestSchema = z.object({
  message: z.object({
    token: z.string(),
    notification: z.object({ title: z.string(), body: z.string() }),
    android: z.object({
      priority: z.enum(['HIGH', 'NORMAL']),
      ttl: z.string().regex(/^\d+s$/),
      notification: z.object({ channel_id: z.string(), tag: z.string() }),
    }),
    data: z.object({
      title: z.string(),
      message: z.string(),
      channelId: z.string(),
      body: z.string(),
    }),
  }),
});

const customDataSchema = z.object({ path: z.string() });

const INVALID_ARGUMENT = buildError(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT');

const REPLIES: Record<PushFault | 'accepted', MockReply> = {
  accepted: buildResponse(200, { name: `projects/${FCM_IDENTITY.projectId}/messages/1` }),
  unregistered: buildError(404, 'NOT_FOUND', 'UNREGISTERED'),
  rejected: INVALID_ARGUMENT,
  throttled: {
    ...buildError(429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'),
    headers: { 'retry-after': '2' },
  },
  unavailable: buildError(503, 'UNAVAILABLE', 'UNAVAILABLE'),
  goaway: 'goaway',
  timeout: 'timeout',
};

function buildResponse(status: number, body: object): MockResponse {
  return { status, body: JSON.stringify(body) };
}

function buildError(code: number, status: string, errorCode?: string): MockResponse {
  const details = errorCode ? [{ '@type': FCM_ERROR_TYPE, errorCode }] : undefined;
  return buildResponse(code, { error: { code, status, message: 'Request failed.', details } });
}

/** Serves both the OAuth token endpoint and the FCM v1 send call. */
export function createFcmProvider(publicKey: KeyObject, inbox: PushInbox): Provider {
  const accessToken = randomUUID();

  function issueAccessToken({ headers, body }: MockRequest): MockReply {
    const form = new URLSearchParams(body.toString());
    const jwt = verifyJwt(form.get('assertion') ?? '', publicKey, {
      algorithms: ['RS256'],
      issuer: FCM_IDENTITY.clientEmail,
      audience: `https://${headers[':authority']}/token`,
    });
    return form.get('grant_type') === GRANT_TYPE && claimsSchema.safeParse(jwt?.payload).success
      ? buildResponse(200, { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' })
      : buildResponse(400, { error: 'invalid_grant' });
  }

  function acceptMessage({ headers, body }: MockRequest): MockReply {
    if (headers.authorization !== `Bearer ${accessToken}`) {
      return buildError(401, 'UNAUTHENTICATED');
    }
    if (headers['content-type'] !== 'application/json' || body.length > MAX_PAYLOAD_BYTES) {
      return INVALID_ARGUMENT;
    }
    const message = requestSchema.safeParse(parseJson(body.toString())).data?.message;
    const customData = message && customDataSchema.safeParse(parseJson(message.data.body)).data;
    if (!message || !customData) {
      return INVALID_ARGUMENT;
    }
    const { channel_id: channelId, tag } = message.android.notification;
    const outcome = inbox.receivePush({
      token: message.token,
      title: message.notification.title,
      body: message.notification.body,
      path: customData.path,
      platform: 'android',
      collapseId: tag,
      isQuiet: channelId === 'quiet',
      channelId,
    });
    return REPLIES[outcome];
  }

  function handleRequest(request: MockRequest): MockReply {
    switch (`${request.headers[':method']} ${request.headers[':path']}`) {
      case 'POST /token':
        return issueAccessToken(request);
      case `POST ${SEND_PATH}`:
        return acceptMessage(request);
      default:
        return buildError(404, 'NOT_FOUND');
    }
  }

  return { maxStreams: { initial: 100, authenticated: 100 }, handleRequest };
}
