/** Returns the response's bytes. Without `user`, the request is anonymous. */
export async function downloadFile(url: string | URL, user?: { sessionToken: string }) {
  const response = await fetch(url, { headers: user ? { authorization: `Bearer ${user.sessionToken}` } : {} });
  return Buffer.from(await response.arrayBuffer());
}
