import {
  absorb,
  areaOf,
  type Box,
  boundsOf,
  heightOf,
  holdsCentreOf,
  touches,
  union,
  widthOf,
} from '../geometry';
import type { Figure, Line, Page } from '../page';
import { sum } from '../statistics';
import { LOST_SIGN, wordCount } from '../text';

/** Bounds the pairwise search for formulas. */
const MAX_FORMULA_PARTS = 600;

const isLabel = (line: Line): boolean => line.marker === null && wordCount(line.text) <= 4;
const grown = (figure: Figure, box: Box): Figure => ({ ...figure, ...union(figure, box) });

/** A fraction or a sum is spread over several baselines, and makes no sense as a line of text. */
function stackedFormulas(lines: Line[], bodySize: number): Figure[] {
  const parts = lines
    .filter((line) => line.face === 'math' || (line.marker === null && line.text.length <= 8))
    .slice(0, MAX_FORMULA_PARTS);
  const isStackedOn = (line: Line, other: Line): boolean => {
    const offset = Math.abs(line.baseline - other.baseline) / Math.max(line.size, other.size);
    return offset > 0.25 && offset < 0.98 && touches(line, other, bodySize * 0.7);
  };
  const isUnspeakable = (line: Line): boolean =>
    line.text.includes(LOST_SIGN) || parts.some((other) => isStackedOn(line, other));
  let formulas: Figure[] = [];
  for (const line of parts.filter((part) => part.face === 'math' && isUnspeakable(part))) {
    const around = parts.filter((other) => touches(line, other, bodySize * 2.5, bodySize * 0.1));
    formulas = absorb(
      formulas,
      { ...boundsOf(around), kind: 'formula', identity: '' },
      bodySize * 0.6,
      grown,
    );
  }
  return formulas.map((formula) => {
    const whole = parts
      .filter((part) => touches(formula, part, bodySize * 2.5, bodySize * 0.2))
      .reduce(grown, formula);
    // Words on the formula's own line are part of the picture, or it would be cut in the middle.
    return lines
      .filter((line) => touches(whole, line, bodySize * 0.5, -bodySize * 0.45))
      .reduce(grown, whole);
  });
}

/** Keeps the figures that are worth a card, and takes their labels out of the page's text. */
export function withFiguresSettled(page: Page, bodySize: number): Page {
  const pageArea = page.width * page.height;
  const isBehindText = (figure: Figure): boolean => {
    const inside = page.lines.filter((line) => holdsCentreOf(figure, line));
    const running = inside.filter((line) => !isLabel(line) && line.size > bodySize * 0.8);
    const fillsPage = areaOf(figure) > pageArea * 0.75 && inside.length > 0;
    return (
      fillsPage || sum(running, areaOf) > areaOf(figure) * 0.04 || sum(inside, areaOf) > areaOf(figure) * 0.3
    );
  };
  const isSubstantial = (figure: Figure): boolean =>
    areaOf(figure) > pageArea * 0.008 && Math.min(widthOf(figure), heightOf(figure)) > page.height * 0.04;

  const figures = page.figures
    .filter((figure) => !isBehindText(figure))
    .reduce<Figure[]>((all, figure) => absorb(all, figure, 2, grown), [])
    .filter(isSubstantial)
    .map((figure) => {
      // A drawing's labels stick out of its strokes.
      const reach = figure.kind === 'drawing' ? bodySize : 0;
      const largest = bodySize * (figure.kind === 'drawing' ? 1.01 : 0.9);
      return page.lines
        .filter((line) => isLabel(line) && line.size < largest && touches(figure, line, reach))
        .reduce(grown, figure);
    });
  const isIn = (shapes: Figure[], line: Line): boolean => shapes.some((shape) => holdsCentreOf(shape, line));
  const isMinor = (line: Line): boolean => isLabel(line) || line.face === 'math';
  const unlabelled = page.lines.filter(
    (line) => !((isMinor(line) || line.size <= bodySize * 0.8) && isIn(figures, line)),
  );
  const formulas = stackedFormulas(unlabelled, bodySize);
  const lines = unlabelled.filter((line) => !(isMinor(line) && line.lead === '' && isIn(formulas, line)));
  return { ...page, lines, figures: [...figures, ...formulas] };
}
