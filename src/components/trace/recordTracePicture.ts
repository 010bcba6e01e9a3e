import {
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPath,
  type SkPicture,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';
import { POINT_SIZE } from '@/domain/charts/liveTrace';

/** One channel's plot area and colours, as plain values that can be copied to the UI thread. */
export interface ChannelStyle {
  /** The channel's entry of `POINT_OFFSETS`. */
  valueOffset: number;
  left: number;
  top: number;
  bottom: number;
  pixelsPerSecond: number;
  pixelsPerUnit: number;
  color: string;
  lineWidth: number;
  /** The colour of the ring around the dot on the latest point; null for no dot. */
  markerRingColor: string | null;
}

const AREA_OPACITY = 0.26;
const MARKER_RADIUS = 5;
const MARKER_RING_RADIUS = 7;

// CanvasKit does not garbage-collect paths and paints, so each is disposed once it is recorded.

function drawLine(canvas: SkCanvas, path: SkPath, style: ChannelStyle): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(style.color));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(style.lineWidth);
  paint.setStrokeJoin(StrokeJoin.Bevel);
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}

function drawArea(canvas: SkCanvas, path: SkPath, { color, top, bottom }: ChannelStyle): void {
  'worklet';
  const paint = Skia.Paint();
  const gradient = Skia.Shader.MakeLinearGradient(
    { x: 0, y: top },
    { x: 0, y: bottom },
    [Skia.Color(color), Skia.Color(`${color}00`)],
    null,
    TileMode.Clamp,
  );
  // The line covers the area's edge, and anti-aliasing a large concave path is slow.
  paint.setAntiAlias(false);
  paint.setShader(gradient);
  paint.setAlphaf(AREA_OPACITY);
  canvas.drawPath(path, paint);
  gradient.dispose();
  paint.dispose();
  path.dispose();
}

function drawChannel(canvas: SkCanvas, points: Float32Array, style: ChannelStyle): void {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  let x = style.left;
  let y = style.bottom;
  for (let offset = 0; offset < points.length; offset += POINT_SIZE) {
    x = style.left + (points[offset] ?? 0) * style.pixelsPerSecond;
    y = style.bottom - (points[offset + style.valueOffset] ?? 0) * style.pixelsPerUnit;
    if (offset === 0) builder.moveTo(style.left, y);
    else builder.lineTo(x, y);
  }
  const linePath = builder.build();
  builder.lineTo(x, style.bottom);
  builder.lineTo(style.left, style.bottom);
  drawArea(canvas, builder.build(), style);
  drawLine(canvas, linePath, style);
  builder.dispose();

  if (style.markerRingColor === null) return;
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(style.markerRingColor));
  canvas.drawCircle(x, y, MARKER_RING_RADIUS, paint);
  paint.setColor(Skia.Color(style.color));
  canvas.drawCircle(x, y, MARKER_RADIUS, paint);
  paint.dispose();
}

/** Records one frame of the trace. `points` is a `TraceFrame`'s. */
export function recordTracePicture(points: Float32Array, styles: ChannelStyle[]): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  if (points.length > 0) {
    for (const style of styles) drawChannel(canvas, points, style);
  }
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
