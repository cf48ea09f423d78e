import * as z from 'zod';
import type { BuildSettings } from '../types/settings';

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[\da-f:]+\])(:\d{1,5})?((?:\/[\w.~%-]*)*)$/i;
const ROUTE_AT_END =
  /\/(translate|word|tokens|ocr|transcribe|chat|passage|health|openapi\.json)$/;
const HOST_WITHOUT_CERTIFICATE = /^(localhost|[\d.]+|\[.*\])$/;

/** Forgives spaces, a trailing slash, a pasted route and a missing scheme. */
function baseAddress(typed: string, allowsPlainHttp: boolean) {
  const [, scheme, host = '', port = '', path = ''] = ADDRESS.exec(typed) ?? [];
  const usual =
    allowsPlainHttp && HOST_WITHOUT_CERTIFICATE.test(host) ? 'http' : 'https';
  const origin = `${scheme ?? usual}://${host}${port}`.toLowerCase();
  return origin + path.replace(/\/+$/, '').replace(ROUTE_AT_END, '');
}

export const serverForm = ({ serverAddress, allowsPlainHttp }: BuildSettings) =>
  z.object({
    address: z
      .string()
      .trim()
      .transform(typed => typed || serverAddress)
      .pipe(
        z
          .string()
          .regex(ADDRESS, 'Enter an address such as wayword.example.org'),
      )
      .transform(typed => baseAddress(typed, allowsPlainHttp))
      .pipe(
        z
          .string()
          .refine(
            address => allowsPlainHttp || address.startsWith('https:'),
            'The address must start with https://',
          ),
      ),
    token: z
      .string()
      .trim()
      .regex(/^[!-~]*$/, 'A token has no spaces or accents'),
  });
