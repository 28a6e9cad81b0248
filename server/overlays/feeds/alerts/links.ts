export const NWS_API = 'https://api.weather.gov';

/** A link from the feed, if it leads to the wanted kind of page on the feed's own host. */
export function ownLink(link: string | undefined, path: RegExp): URL | undefined {
  const url = URL.parse(link ?? '');
  return url?.origin === NWS_API && path.test(url.pathname) ? url : undefined;
}
