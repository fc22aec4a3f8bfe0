/** Holds one directory for each release. A release's sample never changes once it has shipped. */
export const SAMPLES_URL = new URL('samples/', import.meta.url);
export const SAMPLE_EMAIL = 'cook@example.com';
export const SAMPLE_TOKEN = 'sample-session-token';

/** Returns the response body of each path, with a picture as Base64. */
export async function readResponses(client, paths) {
  const bodyByPath = {};
  for (const path of paths) {
    const { body } = await client.get(path);
    bodyByPath[path] = Buffer.isBuffer(body) ? body.toString('base64') : body;
  }
  return bodyByPath;
}
