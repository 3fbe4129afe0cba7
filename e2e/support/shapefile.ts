import { strToU8, zipSync } from 'fflate';

const HEADER_SIZE_BYTES = 100;
const POINT_RECORD_SIZE_BYTES = 28;
const POINT_SHAPE_TYPE = 1;

/** Returns a zipped Shapefile of one point without attributes, in the system that `prj` defines. */
export function zipPointShapefile(name: string, [x, y]: [number, number], prj: string): Buffer {
  const shp = Buffer.alloc(HEADER_SIZE_BYTES + POINT_RECORD_SIZE_BYTES);
  // The offsets are those of the ESRI Shapefile Technical Description. Lengths count 16-bit words.
  shp.writeInt32BE(9994, 0);
  shp.writeInt32BE(shp.length / 2, 24);
  shp.writeInt32LE(1000, 28);
  shp.writeInt32LE(POINT_SHAPE_TYPE, 32);
  [x, y, x, y].forEach((value, index) => shp.writeDoubleLE(value, 36 + 8 * index));

  const record = shp.subarray(HEADER_SIZE_BYTES);
  record.writeInt32BE(1, 0);
  record.writeInt32BE(10, 4);
  record.writeInt32LE(POINT_SHAPE_TYPE, 8);
  record.writeDoubleLE(x, 12);
  record.writeDoubleLE(y, 20);
  return Buffer.from(zipSync({ [`${name}.shp`]: shp, [`${name}.prj`]: strToU8(prj) }));
}
