// gdal3.js declares types only for its browser entry point.
declare module 'gdal3.js/node.js' {
  export { default } from 'gdal3.js';
}
