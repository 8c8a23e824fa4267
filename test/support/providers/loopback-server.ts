import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { createServer as createHttp2Server } from 'node:http2';
import type { AddressInfo, Socket } from 'node:net';
import type { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** `hang` never responds. `disconnect` closes the connection without a response. */
export type ScriptedResponse = { status: number; body?: object | string } | 'hang' | 'disconnect';

interface RequestHead {
  method?: string;
  url?: string;
  headers: IncomingHttpHeaders;
}

/** Starts a server for the current test that sends `responses` in order and repeats the last. */
export async function startLoopbackServer(
  responses: ScriptedResponse[],
  protocol: 'http1' | 'http2' = 'http1',
) {
  const requests: (RequestHead & { body: string })[] = [];
  const sockets: Socket[] = [];
  const closeConnections = () => sockets.forEach((socket) => socket.destroy());

  async function handleRequest(
    request: RequestHead & Readable,
    reply: { statusCode: number; end: (body: string) => void },
  ) {
    const { method, url, headers } = request;
    const requestCount = requests.push({ method, url, headers, body: await readText(request) });
    const response = responses[requestCount - 1] ?? responses.at(-1) ?? 'hang';
    if (response === 'hang') return;
    if (response === 'disconnect') return closeConnections();
    const { status, body = '' } = response;
    reply.statusCode = status;
    reply.end(typeof body === 'string' ? body : JSON.stringify(body));
  }

  const server =
    protocol === 'http2' ? createHttp2Server(handleRequest) : createServer(handleRequest);
  server.on('connection', (socket: Socket) => sockets.push(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    closeConnections();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests, sockets };
}
