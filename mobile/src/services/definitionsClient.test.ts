import axios from 'axios';
import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createHttpDefinitionsClient, MAX_RESPONSE_LENGTH } from './definitionsClient';

// The phone's build of axios needs a native XMLHttpRequest. The Node build can open a socket.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
// A proxy in the environment must not receive the loopback requests.
axios.defaults.proxy = false;

const DEFINITIONS = [{ pos: 'noun', text: 'A shop, such as a “가게”.' }];
const BODY = JSON.stringify({ wordId: '7', definitions: DEFINITIONS });

let server: Server;
let baseUrl: string;
const handleRequest = jest.fn<void, Parameters<RequestListener>>();

beforeEach(async () => {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function setResponse(statusCode: number, body: string) {
  handleRequest.mockImplementation((_request, response) =>
    response.writeHead(statusCode).end(body),
  );
}

function fetchDefinitions(signal = new AbortController().signal) {
  return createHttpDefinitionsClient(baseUrl).fetchDefinitions('7', signal);
}

it('returns the definitions of GET /definitions', async () => {
  setResponse(200, BODY);

  expect(await fetchDefinitions()).toEqual(DEFINITIONS);
  expect(handleRequest.mock.calls[0]![0].url).toBe('/definitions?wordId=7');
});

it('keeps the path of the base URL', async () => {
  setResponse(200, BODY);
  baseUrl += '/api/';

  await fetchDefinitions();

  expect(handleRequest.mock.calls[0]![0].url).toBe('/api/definitions?wordId=7');
});

it('drops fields that a later server adds', async () => {
  const definitions = [{ ...DEFINITIONS[0], source: 'dictionary' }];
  setResponse(200, JSON.stringify({ wordId: '7', definitions }));

  expect(await fetchDefinitions()).toEqual(DEFINITIONS);
});

it.each([404, 422, 500, 503])('rejects status %i without a retry', async (statusCode) => {
  setResponse(statusCode, BODY);

  await expect(fetchDefinitions()).rejects.toThrow(String(statusCode));
  expect(handleRequest).toHaveBeenCalledTimes(1);
});

it.each([
  ['an empty body', '', /JSON/],
  ['an HTML page', '<!doctype html><title>Sign in to Wi-Fi</title>', /JSON/],
  ['null', 'null', /invalid_type/],
  ['no definitions', '{"wordId":"7"}', /invalid_type/],
  ['a numeric text', '{"wordId":"7","definitions":[{"pos":"noun","text":1}]}', /invalid_type/],
  ['another wordId', BODY.replace('"7"', '"8"'), /differs/],
  ['an oversized body', BODY.padEnd(MAX_RESPONSE_LENGTH + 1), /at most/],
])('rejects a 200 with %s', async (_name, body, expectedMessage) => {
  setResponse(200, body);

  await expect(fetchDefinitions()).rejects.toThrow(expectedMessage);
});

it('rejects when the server drops the connection', async () => {
  handleRequest.mockImplementation((request) => request.destroy());

  await expect(fetchDefinitions()).rejects.toThrow('socket hang up');
});

it('rejects when the signal aborts during an unfinished response', async () => {
  const controller = new AbortController();
  handleRequest.mockImplementation((_request, response) => {
    response.write('{', () => controller.abort());
  });

  await expect(fetchDefinitions(controller.signal)).rejects.toThrow('canceled');
});

it.each([undefined, ''])('rejects when baseUrl is %p', async (missingUrl) => {
  const client = createHttpDefinitionsClient(missingUrl);

  await expect(client.fetchDefinitions('7', new AbortController().signal)).rejects.toThrow(
    'baseUrl is not set.',
  );
});
