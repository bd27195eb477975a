import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Settings } from './services.ts';

/** A signature for one purpose is invalid for every other. */
type SignaturePurpose = 'session' | 'sign-in' | 'url' | 'link-code' | 'desktop-token';

export function computeSignature(settings: Settings, purpose: SignaturePurpose, content: string): string {
  return createHmac('sha256', settings.sessionSecret).update(`${purpose}:${content}`).digest('base64url');
}

/** Compares in constant time. */
export function isValidSignature(actual: string, expected: string): boolean {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
