import {gunzipSync, strToU8} from 'fflate';
import {addProtocol, type VectorSourceSpecification} from 'maplibre-gl';
import {INDEX_NAME, TILE_FOLDER, type TileIndex} from '../tileSet';

const PROTOCOL = 'bundled';

const delivered = new WeakMap<Element, unknown>();
Object.assign(window, {
  deliver: (content: unknown) =>
    document.currentScript && delivered.set(document.currentScript, content),
});

function load<Content>(name: string): Promise<Content> {
  const script = document.createElement('script');
  script.src = `${TILE_FOLDER}/${name}.js`;
  document.head.append(script);
  return new Promise((resolve, reject) => {
    script.onload = script.onerror = () => {
      script.remove();
      if (delivered.has(script)) {
        resolve(delivered.get(script) as Content);
      } else {
        reject(new Error('A map tile is missing or damaged'));
      }
    };
  });
}

/** Teaches MapLibre to read the bundled tiles. */
export async function openTiles() {
  const {credit, maxZoom, names, openSea} = await load<TileIndex>(INDEX_NAME);
  const bundled = new Set(names);
  addProtocol(PROTOCOL, async ({url}) => {
    const name = url.replace(`${PROTOCOL}://`, '');
    const packed = bundled.has(name) ? await load<string>(name) : openSea;
    return {data: gunzipSync(strToU8(atob(packed), true)).buffer};
  });
  const source: VectorSourceSpecification = {
    type: 'vector',
    tiles: [`${PROTOCOL}://{z}/{x}/{y}`],
    maxzoom: maxZoom,
  };
  return {source, credit};
}
