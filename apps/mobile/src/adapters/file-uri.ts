/** Percent-encodes each segment of an absolute path, for use as the path of a URI. */
export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

export function toFileUri(path: string): string {
  return `file://${encodePath(path)}`;
}

/** Returns the absolute path of a `file:` URI, without a trailing separator. */
export function toPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/+/, '/').replace(/\/$/, ''));
}
