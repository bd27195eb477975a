import type { JWT } from 'google-auth-library';
import { z } from 'zod';
import { SECOND_MS } from '../../clock.ts';
import type { PushResult, PushSender } from './pushSender.ts';

interface FcmOptions {
  projectId: string;
  /** The service account's `client_email` and `private_key`. */
  clientEmail: string;
  privateKey: string;
  fetchImplementation?: typeof fetch;
}

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

const errorResponseSchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

async function classifyFailure(response: Response): Promise<PushResult> {
  // The error page of a proxy is not JSON.
  const body: unknown = await response.json().catch(() => null);
  const details = errorResponseSchema.safeParse(body).data?.error.details ?? [];
  const reason = details.find((detail) => detail.errorCode)?.errorCode ?? `HTTP_${response.status}`;
  // An invalid payload adds a second detail, which lists the invalid fields.
  if (reason === 'UNREGISTERED' || (reason === 'INVALID_ARGUMENT' && details.length === 1)) {
    return { outcome: 'unregistered' };
  }
  if (response.status === 429 || response.status >= 500) {
    const retryAfterMs = Number(response.headers.get('retry-after')) * SECOND_MS || undefined;
    return { outcome: 'unavailable', reason, retryAfterMs };
  }
  return { outcome: 'rejected', reason };
}

export function createFcmSender(options: FcmOptions): PushSender {
  const { projectId, clientEmail, privateKey, fetchImplementation = fetch } = options;
  let authClient: JWT | undefined;

  async function getAccessToken(): Promise<string | null | undefined> {
    // Push is a fallback, so most processes never load the library.
    const googleAuth = await import('google-auth-library');
    authClient ??= new googleAuth.JWT({
      email: clientEmail,
      key: privateKey,
      scopes: [MESSAGING_SCOPE],
      transporterOptions: { fetchImplementation, timeout: REQUEST_TIMEOUT_MS },
    });
    return (await authClient.getAccessToken()).token;
  }

  return {
    async sendPush({ token }, { title, body, data }) {
      const response = await fetchImplementation(`https://fcm.googleapis.com/v1/projects/${projectId}/messages:send`, {
        method: 'POST',
        headers: { authorization: `Bearer ${await getAccessToken()}`, 'content-type': 'application/json' },
        body: JSON.stringify({
          message: { token, notification: { title, body }, data, android: { priority: 'high' } },
        }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) {
        return classifyFailure(response);
      }
      await response.body?.cancel();
      return { outcome: 'sent' };
    },
  };
}
