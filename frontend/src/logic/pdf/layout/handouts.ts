import { areaOf, type Box, heightOf, holdsCentreOf, shifted, touches, widthOf } from '../geometry';
import type { DrawnPage, Span } from '../page';
import { sum } from '../statistics';

const boxOf = ({ left, right, baseline }: Span): Box => ({ left, right, top: baseline, bottom: baseline });
const lengthOf = (spans: Span[]): number => sum(spans, (span) => span.text.length);

const largestOf = (spans: Span[]): number => spans.reduce((size, span) => Math.max(size, span.size), 0);

/** Equal boxes of a slide's shape, in reading order, that hold nearly all of the sheet's text. */
function slideFramesOf({ frames, spans, width, height }: DrawnPage): Box[] {
  const shaped = frames
    .filter(
      (frame) =>
        Math.abs(widthOf(frame) / heightOf(frame) - 1.55) < 0.3 && areaOf(frame) < width * height * 0.48,
    )
    .sort((a, b) => areaOf(b) - areaOf(a));
  const apart: Box[] = [];
  for (const frame of shaped) {
    const isAlike = areaOf(frame) > areaOf(shaped[0]!) * 0.95;
    if (isAlike && !apart.some((other) => touches(frame, other, -3))) apart.push(frame);
  }
  const framed = spans.filter((span) => apart.some((frame) => holdsCentreOf(frame, boxOf(span))));
  // One slide may have boxes too, but its title stands outside them.
  if (apart.length < 2 || largestOf(framed) < largestOf(spans) || lengthOf(framed) < lengthOf(spans) * 0.8)
    return [];
  return apart.sort((a, b) => (Math.abs(a.top - b.top) > 5 ? a.top - b.top : a.left - b.left));
}

/** Cuts a sheet that was printed with several slides into one page for each. */
export function unstacked(sheet: DrawnPage): DrawnPage[] {
  const frames = slideFramesOf(sheet);
  if (frames.length === 0) return [sheet];
  return frames.map((frame, index) => {
    const { left: x, top: y } = frame;
    const within = <Shape extends Box>(shapes: Shape[]): Shape[] =>
      shapes.filter((shape) => holdsCentreOf(frame, shape)).map((shape) => shifted(shape, -x, -y));
    return {
      ...sheet,
      position: (sheet.number - 1) * frames.length + index + 1,
      origin: { x, y },
      width: widthOf(frame),
      height: heightOf(frame),
      spans: sheet.spans
        .filter((span) => holdsCentreOf(frame, boxOf(span)))
        .map((span) => ({
          ...span,
          left: span.left - x,
          right: span.right - x,
          baseline: span.baseline - y,
        })),
      figures: within(sheet.figures),
      rules: within(sheet.rules),
      dividers: within(sheet.dividers),
      dots: within(sheet.dots),
    };
  });
}
