/**
 * A signed URL changes daily, while the phone's image cache is keyed by the URL that it loaded.
 * These URLs are kept in the persisted query cache, which belongs to one account.
 */
const QUERY_KEY = ['loadedImageUrls'];
const MAX_URL_COUNT = 500;

const getPath = url => url.split('?')[0];

const listLoadedUrls = queryClient => queryClient.getQueryData(QUERY_KEY) ?? [];

/** Returns the URL under which the image at `url` last loaded, if there is one. */
export function findLoadedUrl(queryClient, url) {
  return listLoadedUrls(queryClient).find(loadedUrl => getPath(loadedUrl) === getPath(url));
}

export function recordLoadedUrl(queryClient, url) {
  const urls = listLoadedUrls(queryClient);
  if (url !== getPath(url) && !urls.includes(url)) {
    const otherUrls = urls.filter(loadedUrl => getPath(loadedUrl) !== getPath(url));
    queryClient.setQueryData(QUERY_KEY, [url, ...otherUrls].slice(0, MAX_URL_COUNT));
  }
}
