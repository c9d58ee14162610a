import {setTimeout as pause} from 'node:timers/promises';
import {AxiosError} from 'axios';
import express from 'express';
import {listen} from '../../server/listen';
import {httpBackend} from '../../src/network/httpBackend';
import {createHttpClient} from '../../src/network/httpClient';

const onRefused = jest.fn();
let site, client;

beforeAll(async () => {
  const impostor = express()
    .get('/silent', () => {})
    .get('/regions/TNN/phone-book', (_, response) =>
      response
        .status(503)
        .json({error: {code: 'database_away', message: 'Away.'}}),
    )
    .get('/regions/TPE/phone-book', (_, response) =>
      response.status(502).send('<html>Bad gateway</html>'),
    )
    .get('/:status', (request, response) =>
      response.status(Number(request.params.status)).send('<html>Wi-Fi</html>'),
    );
  site = await listen(impostor, 0, '127.0.0.1');
  client = createHttpClient(
    {baseURL: `http://127.0.0.1:${site.port}`},
    {token: 'token', onRefused},
  );
});

afterAll(() => site.close());

test.each([
  [200, 'offline'],
  [401, 'internal'],
  [502, 'internal'],
])(
  "someone else's page with status %i is %s, and signs nobody out",
  async (status, code) => {
    await expect(client.get(`/${status}`)).rejects.toMatchObject({code});
    expect(onRefused).not.toHaveBeenCalled();
  },
);

test("a refused phone book keeps the server's reason, though the book comes as text", async () => {
  const {phoneBook} = httpBackend({baseURL: client.defaults.baseURL})(null);
  await expect(phoneBook('TNN')).rejects.toMatchObject({code: 'database_away'});
  await expect(phoneBook('TPE')).rejects.toMatchObject({code: 'internal'});
});

test('a time-out is told from being offline, also when it comes as a network error', async () => {
  await expect(client.get('/silent', {timeout: 20})).rejects.toMatchObject({
    code: 'timeout',
  });

  const adapter = async config => {
    await pause(30);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
  const onAndroid = createHttpClient({adapter}, null);
  await expect(onAndroid.get('/', {timeout: 20})).rejects.toMatchObject({
    code: 'timeout',
  });
  await expect(onAndroid.get('/')).rejects.toMatchObject({code: 'offline'});
});
