import type { Checkpoint } from '../../common/checkpoint';
import { type Box, intersection, mirrored } from '../geometry';
import type { Block, Figure, Line, Page, Region, TableRow } from '../page';
import { median, prevailing } from '../statistics';
import { joinWrapped } from '../text';
import { isLine, type Item } from './bands';
import { withFiguresSettled } from './figures';
import { countRepeats, type Repeats, withoutFurniture } from './furniture';
import { type BodyStyle, isAllBold, paragraphsOf } from './paragraphs';
import { flowsOf } from './readingOrder';

export type LaidOutPage = { number: number; height: number; isSlide: boolean; blocks: Block[] };
export type Layout = { pages: LaidOutPage[]; body: BodyStyle };

function bodyStyleOf(pages: Page[]): BodyStyle {
  const lines = pages.flatMap((page) => page.lines);
  const size = prevailing(lines, (line) => Math.round(line.size * 4) / 4) ?? 10;
  const isRunning = (line: Line): boolean => Math.abs(line.size - size) < 0.3 && line.text.length > 45;
  const leadings = pages.slice(0, 50).flatMap((page) => {
    const running = page.lines.filter(isRunning);
    return running.flatMap((line, index) => {
      const below = running
        .slice(index + 1, index + 4)
        .find((other) => Math.abs(other.left - line.left) < size * 3);
      return below && /[\p{L},]$/u.test(line.text) && /^\p{Ll}|^\p{Lo}/u.test(below.text)
        ? [(below.baseline - line.baseline) / size]
        : [];
    });
  });
  return {
    size,
    font: prevailing(lines, (line) => line.font) ?? '',
    bold: prevailing(lines, isAllBold) ?? false,
    leading: Math.min(median(leadings), 2.5),
  };
}

function regionOf(figure: Figure, page: Page, body: BodyStyle): Region {
  const pad = figure.kind === 'picture' ? 0 : body.size * 0.4;
  const { left, top, right, bottom } = page.mirrored ? mirrored(figure, page.width) : figure;
  const padded: Box = { left: left - pad, top: top - pad, right: right + pad, bottom: bottom + pad };
  const whole = { left: 0, top: 0, right: page.width, bottom: page.height };
  return { ...intersection(padded, whole), page: page.number, rotation: page.rotation };
}

function blocksOf(page: Page, body: BodyStyle): Block[] {
  const rowOf = (cells: Item[][]): TableRow => {
    const figure = cells.flat().find((item): item is Figure => !isLine(item));
    const textOf = (cell: Item[]): string =>
      cell
        .filter(isLine)
        .reduce(
          (text, line) => (text && line.marker ? `${text}\n${line.text}` : joinWrapped(text, line.text)),
          '',
        );
    return {
      cells: cells.map(textOf),
      bold: cells.flat().filter(isLine).every(isAllBold),
      picture: figure && regionOf(figure, page, body),
    };
  };

  return flowsOf([...page.lines, ...page.figures], page.rules).flatMap((flow): Block[] => {
    if ('grid' in flow) return [{ type: 'table', page: page.number, rows: flow.grid.map(rowOf) }];
    const figures = flow.items.filter((item): item is Figure => !isLine(item));
    return [...paragraphsOf(flow.items.filter(isLine), page.number, body), ...figures]
      .sort((a, b) => a.top - b.top)
      .map((item) =>
        'type' in item
          ? item
          : { type: 'illustration', page: page.number, kind: item.kind, region: regionOf(item, page, body) },
      );
  });
}

/** Puts each page's paragraphs, tables and figures in reading order. */
export async function layOut(pages: Page[], checkpoint: Checkpoint): Promise<Layout> {
  const body = bodyStyleOf(pages);
  const repeats: Repeats = new Map();
  for (const page of pages) countRepeats(repeats, page, body.size);
  const laidOut: LaidOutPage[] = [];
  for (const page of pages) {
    await checkpoint(laidOut.length, pages.length);
    const bare = withoutFurniture(page, repeats, body.size, pages.length);
    laidOut.push({
      number: page.number,
      height: page.height,
      isSlide: page.width > page.height && body.size > page.height / 48,
      blocks: blocksOf(withFiguresSettled(bare, body.size), body),
    });
  }
  return { pages: laidOut, body };
}
