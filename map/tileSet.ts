/**
 * How tiles lie beside the page. A web view cannot fetch local files but can
 * run them, so each is a script that hands its content to `deliver`.
 */
export const TILE_FOLDER = 'tiles';
export const INDEX_NAME = 'index';

export interface TileIndex {
  credit: string;
  maxZoom: number;
  /** Every tile's name, as `z/x/y`. Its content is a vector tile, gzipped, in base64. */
  names: string[];
  /** The content of every tile that is not named. */
  openSea: string;
}
