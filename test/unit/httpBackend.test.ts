import axios from 'axios';
import { httpBackend } from '../../src/services/backend/httpBackend';

test.each([
  ["a proxy's page for a server that is down", 502, /down or restarting/],
  ["a Wi-Fi's sign-in page", 200, /sign in to this Wi-Fi/],
  ['its sign-in page with the standard status', 511, /sign in to this Wi-Fi/],
])('%s is named as such', async (_, status, advice) => {
  axios.defaults.adapter = async () => ({
    status,
    headers: { 'content-type': 'text/html' },
    data: '<html></html>',
  });
  const server = { address: 'https://wayword.test', token: '' };
  await expect(httpBackend.health(undefined, { server })).rejects.toThrow(
    advice,
  );
});
