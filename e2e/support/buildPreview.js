import { PREVIEW_URL } from './addresses';

/** Requests the bundle once, so that Metro's first build counts against no test's timeout. */
export default async function buildPreview() {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = html.match(/<script src="([^"]+)"/)[1];
  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview bundle failed to build: ${body}`);
}
