import type { SourceAttachment } from '../reading/source.ts';
import type { ZipEntry } from '../reading/zip.ts';
import { decodeHTML } from 'entities';

/** A KMZ does not record media types. */
const MIMES_BY_EXTENSION = new Map([
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['gif', 'image/gif'],
  ['webp', 'image/webp'],
  ['heic', 'image/heic'],
  ['mp4', 'video/mp4'],
  ['mov', 'video/quicktime'],
  ['m4a', 'audio/mp4'],
  ['mp3', 'audio/mpeg'],
  ['wav', 'audio/wav'],
  ['pdf', 'application/pdf'],
  ['txt', 'text/plain'],
]);

/** A link with its text, which in our balloons is the original name, or an image. */
const REFERENCE = /\b(?:href|src)=["']([^"'<>]+)["'](?:>(?:<img [^<>]*><br>)?([^<>]*)<\/a>)?/gi;

/** Returns the entries of the archive that a balloon links or shows. Other URLs are ignored. */
export function listLinkedAttachments(
  html: string,
  entriesByName: ReadonlyMap<string, ZipEntry>,
  isOwnExport: boolean,
): SourceAttachment[] {
  const attachments = new Map<string, SourceAttachment>();
  for (const [, url = '', label] of html.matchAll(REFERENCE)) {
    const entry = entriesByName.get(url.replace(/^\.\//, '').replaceAll('%20', ' '));
    if (entry === undefined) continue;
    const { name: key, sizeBytes } = entry;
    const name = isOwnExport && label ? decodeHTML(label) : key.slice(key.lastIndexOf('/') + 1);
    const mime = MIMES_BY_EXTENSION.get(key.slice(key.lastIndexOf('.') + 1).toLowerCase());
    attachments.set(key, { key, name, sizeBytes, mime: mime ?? 'application/octet-stream' });
  }
  return [...attachments.values()];
}
