const FILE_URI_PREFIX = 'file://';

/** Encodes each component, because `#`, `?` and `%` in a file name would otherwise end the path. */
export function convertPathToUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_URI_PREFIX.length));
}
