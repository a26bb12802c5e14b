/** Draws the app's mark into assets/icons: a track with a ring at its start and a square at its end. */
import { mkdirSync, writeFileSync } from 'node:fs';
import loadCanvasKit, { type Canvas, type CanvasKit } from 'canvaskit-wasm';

interface Picture {
  sizePx: number;
  /** How much of the picture's width the mark takes. */
  share: number;
  ink: string;
  ground?: string;
}

const FOLDER = 'assets/icons';
const DAY_ACCENT = '#0A48B3';
const NIGHT_ACCENT = '#5C9EA6';

const PICTURES: Record<string, Picture> = {
  icon: { sizePx: 1024, share: 0.62, ink: '#FFFFFF', ground: DAY_ACCENT },
  'icon-night': { sizePx: 1024, share: 0.62, ink: NIGHT_ACCENT, ground: '#000000' },
  // A launcher may cut away all but a circle 61 % wide. This is the monochrome icon too.
  adaptive: { sizePx: 1024, share: 0.41, ink: '#FFFFFF' },
  notification: { sizePx: 96, share: 0.84, ink: '#FFFFFF' },
  splash: { sizePx: 1024, share: 0.7, ink: NIGHT_ACCENT },
};

/** The mark is laid out on a square of this many units. */
const MARK_UNITS = 100;
const TRACK = 'M28 84 H67 a17.5 17.5 0 0 0 0 -35 H33 a17.5 17.5 0 0 1 0 -35 H76';

function drawMark(kit: CanvasKit, canvas: Canvas, ink: string): void {
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(kit.parseColorString(ink));
  canvas.drawRRect(kit.RRectXY(kit.XYWHRect(72, 0, 28, 28), 4, 4), paint);
  paint.setStyle(kit.PaintStyle.Stroke);
  paint.setStrokeWidth(8);
  canvas.drawCircle(16, 84, 12, paint);
  canvas.drawPath(kit.Path.MakeFromSVGString(TRACK)!, paint);
}

function drawPng(kit: CanvasKit, { sizePx, share, ink, ground }: Picture): Uint8Array {
  const surface = kit.MakeSurface(sizePx, sizePx)!;
  const canvas = surface.getCanvas();
  const marginPx = (sizePx * (1 - share)) / 2;
  const pxPerUnit = (sizePx * share) / MARK_UNITS;
  canvas.clear(ground ? kit.parseColorString(ground) : kit.TRANSPARENT);
  canvas.translate(marginPx, marginPx);
  canvas.scale(pxPerUnit, pxPerUnit);
  drawMark(kit, canvas, ink);
  return surface.makeImageSnapshot().encodeToBytes()!;
}

void loadCanvasKit().then((kit) => {
  mkdirSync(FOLDER, { recursive: true });
  for (const [name, picture] of Object.entries(PICTURES)) {
    writeFileSync(`${FOLDER}/${name}.png`, drawPng(kit, picture));
  }
});
