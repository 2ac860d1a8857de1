import { SECOND_MS } from '@farm/domain/durations';
import { isLoopback } from '../settings';

interface MailOptions {
  url: string;
  requireTLS?: boolean;
  ignoreTLS?: boolean;
  connectionTimeout: number;
  greetingTimeout: number;
  socketTimeout: number;
}

/**
 * Nodemailer alone would send the password and the codes in clear to a server that offers no STARTTLS, and refuse
 * the self-signed certificate of a relay on this machine. An address that names `requireTLS` decides for itself.
 */
export function mailOptions(url: string): MailOptions {
  const { hostname, searchParams } = new URL(url);
  const encryption = isLoopback(hostname) ? { ignoreTLS: true } : { requireTLS: true };
  return {
    url,
    ...(searchParams.has('requireTLS') ? {} : encryption),
    connectionTimeout: 8 * SECOND_MS,
    greetingTimeout: 8 * SECOND_MS,
    socketTimeout: 15 * SECOND_MS,
  };
}
