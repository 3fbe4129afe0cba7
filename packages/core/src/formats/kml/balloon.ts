import type { DataAttachment } from '../dataset.ts';
import { escapeXml } from '../xml.ts';

const PHOTO_WIDTH_PX = 400;

/** What Google Earth's balloon can draw. Other attachments are links only. */
const DRAWABLE_IMAGE_MIME = /^image\/(jpeg|png|gif|webp|bmp)$/;

/** Escapes text for a balloon, in which `$[name]` would also be replaced by a value. */
export function escapeHtml(text: string): string {
  const html = escapeXml(text);
  return html.includes('$') ? html.replaceAll('$', '&#36;') : html;
}

/** `href` must need no escaping. */
export function formatAttachmentLink({ name, mime }: DataAttachment, href: string): string {
  const image = DRAWABLE_IMAGE_MIME.test(mime)
    ? `<img src="${href}" width="${PHOTO_WIDTH_PX}" alt=""><br>`
    : '';
  return `<p><a href="${href}">${image}${escapeHtml(name)}</a></p>`;
}

/** `html` must come from the functions above. They escape `>`, so it never ends the CDATA. */
export function formatDescription(html: string): string {
  return html && `<description><![CDATA[${html}]]></description>`;
}
