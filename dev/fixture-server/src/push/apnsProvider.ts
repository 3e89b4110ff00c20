import type { KeyObject } from 'node:crypto';

import { z } from 'zod';

import { APNS_IDENTITY } from './credentials';
import {
  MAX_PAYLOAD_BYTES,
  type MockReply,
  type MockRequest,
  type MockResponse,
  type Provider,
} from './mockServer';
import type { PushFault, PushInbox } from './pushInbox';
import { parseJson, verifyJwt } from './verification';

const DEVICE_PATH_PREFIX = '/3/device/';

const headersSchema = z.object({
  ':method': z.literal('POST'),
  ':path': z.string().startsWith(DEVICE_PATH_PREFIX),
  'apns-push-type': z.literal('alert'),
  'apns-priority': z.enum(['5', '10']),
  'apns-collapse-id': z.string().min(1).max(64),
  'apns-expiration': z.string().regex(/^\d{10}$/),
});

const payloadSchema = z.object({
  aps: z.object({
    alert: z.object({ title: z.string(), body: z.string() }),
    sound: z.literal('default').optional(),
  }),
  body: z.object({ path: z.string() }),
});

const REPLIES: Record<PushFault | 'accepted', MockReply> = {
  accepted: { status: 200 },
  unregistered: buildError(410, 'Unregistered'),
  rejected: buildError(400, 'BadDeviceToken'),
  throttled: buildError(429, 'TooManyRequests'),
  unavailable: buildError(503, 'ServiceUnavailable'),
  goaway: 'goaway',
  timeout: 'timeout',
};

function buildError(status: number, reason: string): MockResponse {
  return { status, body: JSON.stringify({ reason }) };
}

export function createApnsProvider(publicKey: KeyObject, inbox: PushInbox): Provider {
  const verifiedHeaders = new Set<string>();

  function isAuthorized(authorization = ''): boolean {
    if (!verifiedHeaders.has(authorization) && authorization.startsWith('bearer ')) {
      const jwt = verifyJwt(authorization.slice('bearer '.length), publicKey, {
        algorithms: ['ES256'],
        issuer: APNS_IDENTITY.teamId,
      });
      if (jwt?.header.kid === APNS_IDENTITY.keyId) {
        verifiedHeaders.add(authorization);
      }
    }
    return verifiedHeaders.has(authorization);
  }

  function handleRequest(request: MockRequest): MockReply {
    if (!isAuthorized(request.headers.authorization)) {
      return buildError(403, 'InvalidProviderToken');
    }
    if (request.headers['apns-topic'] !== APNS_IDENTITY.bundleId) {
      return buildError(400, 'DeviceTokenNotForTopic');
    }
    if (request.body.length > MAX_PAYLOAD_BYTES) {
      return buildError(413, 'PayloadTooLarge');
    }
    const headers = headersSchema.safeParse(request.headers).data;
    const payload = payloadSchema.safeParse(parseJson(request.body.toString())).data;
    if (!headers || !payload) {
      return buildError(400, headers ? 'BadPayload' : 'BadHeaders');
    }
    const outcome = inbox.receivePush({
      token: headers[':path'].slice(DEVICE_PATH_PREFIX.length),
      title: payload.aps.alert.title,
      body: payload.aps.alert.body,
      path: payload.body.path,
      platform: 'ios',
      collapseId: headers['apns-collapse-id'],
      isQuiet: payload.aps.sound === undefined,
    });
    return REPLIES[outcome];
  }

  return { maxStreams: { initial: 1, authenticated: 1000 }, handleRequest };
}
