import {
  constants,
  createSecureServer,
  type IncomingHttpHeaders,
  type OutgoingHttpHeaders,
  type ServerHttp2Session,
  type ServerHttp2Stream,
} from 'node:http2';

import { listenOnPort } from '../listenOnPort';
import { MOCK_HOST } from './credentials';

export const MAX_PAYLOAD_BYTES = 4096;

export interface MockRequest {
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface MockResponse {
  status: number;
  headers?: OutgoingHttpHeaders;
  body?: string;
}

export type MockReply = MockResponse | 'goaway' | 'timeout';

export interface Provider {
  /** The stream limit of a connection before and after its first successful response. */
  maxStreams: { initial: number; authenticated: number };
  handleRequest: (request: MockRequest) => MockReply;
}

interface MockServer {
  url: string;
  close: () => void;
}

export async function startMockServer(
  provider: Provider,
  { tls, latencyMs }: { tls: { key: string; cert: string }; latencyMs: number },
): Promise<MockServer> {
  const sessions = new Set<ServerHttp2Session>();
  const server = createSecureServer({
    ...tls,
    settings: { maxConcurrentStreams: provider.maxStreams.initial },
  });
  server.on('session', (session) => {
    sessions.add(session);
    session.once('close', () => sessions.delete(session));
    serveSession(session, provider, latencyMs);
  });
  const port = await listenOnPort(server, { host: MOCK_HOST, port: 0 });

  return {
    url: `https://${MOCK_HOST}:${port}`,
    close() {
      server.close();
      sessions.forEach((session) => session.destroy());
    },
  };
}

function serveSession(session: ServerHttp2Session, provider: Provider, latencyMs: number): void {
  let isAuthenticated = false;

  function sendReply(stream: ServerHttp2Stream, reply: MockReply): void {
    if (stream.closed || stream.destroyed || reply === 'timeout') {
      return;
    }
    if (reply === 'goaway') {
      // Sends GOAWAY and closes the socket, so every other request in flight fails too.
      session.destroy(undefined, constants.NGHTTP2_INTERNAL_ERROR);
      return;
    }
    if (reply.status === 200 && !isAuthenticated) {
      isAuthenticated = true;
      session.settings({ maxConcurrentStreams: provider.maxStreams.authenticated });
    }
    stream.respond({ ':status': reply.status, ...reply.headers }, { endStream: !reply.body });
    if (reply.body) {
      stream.end(reply.body);
    }
  }

  session.on('stream', (stream, headers) => {
    const chunks: Buffer[] = [];
    // A client that times out or is killed resets its streams.
    stream.on('error', () => undefined);
    stream.on('data', (chunk: Buffer) => chunks.push(chunk));
    stream.on('end', () => {
      const reply = provider.handleRequest({ headers, body: Buffer.concat(chunks) });
      setTimeout(sendReply, latencyMs, stream, reply);
    });
  });
}
