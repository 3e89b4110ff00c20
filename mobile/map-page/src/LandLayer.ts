import GeoJSONVT from 'geojson-vt';
import { DomUtil, GridLayer, type Coords } from 'leaflet';

import type { Palette } from '../../src/theme/colors';
import land from '../data/land.geojson';

const TILE_SIZE = 256;
const TILE_EXTENT = 4096;
// Tiles overlap by one pixel, which hides the seams between them at a fractional zoom.
const CANVAS_SIZE = TILE_SIZE + 1;

const tileIndex = new GeoJSONVT(land, { extent: TILE_EXTENT, buffer: 128 });

function buildLandPath({ x, y, z }: Coords): Path2D {
  const features = tileIndex.getTile(z, x, y)?.features ?? [];
  const rings = features.flatMap((feature) => (feature.type === 1 ? [] : feature.geometry));
  const scale = TILE_SIZE / TILE_EXTENT;
  const landPath = new Path2D();
  for (const ring of rings) {
    const ringPath = new Path2D();
    ring.forEach(([pointX, pointY]) => ringPath.lineTo(pointX * scale, pointY * scale));
    landPath.addPath(ringPath);
  }
  return landPath;
}

function drawTile(context: CanvasRenderingContext2D, landPath: Path2D, colors: Palette): void {
  context.fillStyle = colors.mapSea;
  context.fillRect(0, 0, CANVAS_SIZE, CANVAS_SIZE);

  // The land covers the inner half of this wide stroke, which leaves a band of shallow water.
  context.strokeStyle = colors.mapCoast;
  context.lineJoin = 'round';
  context.lineWidth = 8;
  context.globalAlpha = 0.22;
  context.stroke(landPath);

  context.globalAlpha = 1;
  context.fillStyle = colors.mapLand;
  context.fill(landPath, 'evenodd');
  context.lineWidth = 0.8;
  context.stroke(landPath);
}

/** Draws vector tiles that are cut on demand from the bundled coastline. */
export class LandLayer extends GridLayer {
  constructor(private readonly colors: Palette) {
    super({ tileSize: TILE_SIZE, updateWhenIdle: false });
  }

  protected override createTile(coordinates: Coords): HTMLElement {
    const tile = DomUtil.create('div');
    const canvas = DomUtil.create('canvas', '', tile);
    canvas.width = canvas.height = Math.round(CANVAS_SIZE * devicePixelRatio);
    canvas.style.width = canvas.style.height = `${CANVAS_SIZE}px`;

    const context = canvas.getContext('2d');
    if (context) {
      context.scale(canvas.width / CANVAS_SIZE, canvas.height / CANVAS_SIZE);
      drawTile(context, buildLandPath(coordinates), this.colors);
    }
    return tile;
  }
}
