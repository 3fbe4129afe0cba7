import type { MarkStyle } from '../../model/mark.ts';

/** A white icon takes the layer's colour. Google Earth has this one built in. */
const ICON_URL = 'http://maps.google.com/mapfiles/kml/shapes/placemark_circle.png';

const OPAQUE_ALPHA = 'ff';
const FILL_ALPHA = '4d';

/** The default balloon would interpret the name and the ExtendedData as HTML. */
const BALLOON_STYLE = '<BalloonStyle><text>$[description]</text></BalloonStyle>';

/** Converts `#RRGGBB` to KML's `aabbggrr`. */
function formatColor(color: string, alpha: string): string {
  const channels = color.slice(5, 7) + color.slice(3, 5) + color.slice(1, 3);
  return `<color>${alpha}${channels.toLowerCase()}</color>`;
}

function formatColorStyles(color: string): string {
  const opaqueColor = formatColor(color, OPAQUE_ALPHA);
  return (
    `<IconStyle>${opaqueColor}<Icon><href>${ICON_URL}</href></Icon></IconStyle>` +
    `<LineStyle>${opaqueColor}<width>3</width></LineStyle>` +
    `<PolyStyle>${formatColor(color, FILL_ALPHA)}</PolyStyle>`
  );
}

export function formatLayerStyle(styleId: string, color: string | null): string {
  const colorStyles = color === null ? '' : formatColorStyles(color);
  return `<Style id="${styleId}">${colorStyles}${BALLOON_STYLE}</Style>\n`;
}

/** An icon of scale 0 leaves only the label of a text mark. */
export function formatMarkStyle({ color, widthPx }: MarkStyle): string {
  const opaqueColor = formatColor(color, OPAQUE_ALPHA);
  return (
    `<Style><IconStyle><scale>0</scale></IconStyle><LabelStyle>${opaqueColor}</LabelStyle>` +
    `<LineStyle>${opaqueColor}<width>${widthPx}</width></LineStyle></Style>`
  );
}
