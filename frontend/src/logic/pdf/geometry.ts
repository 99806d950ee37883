/** In points, with y growing downwards. */
export type Box = { left: number; top: number; right: number; bottom: number };

export const widthOf = (box: Box): number => box.right - box.left;
export const heightOf = (box: Box): number => box.bottom - box.top;
export const areaOf = (box: Box): number => widthOf(box) * heightOf(box);
export const middleOf = (box: Box): number => (box.top + box.bottom) / 2;

export const union = (a: Box, b: Box): Box => ({
  left: Math.min(a.left, b.left),
  top: Math.min(a.top, b.top),
  right: Math.max(a.right, b.right),
  bottom: Math.max(a.bottom, b.bottom),
});

export const boundsOf = (boxes: Box[]): Box => boxes.reduce(union, union(boxes[0]!, boxes[0]!));

export const intersection = (a: Box, b: Box): Box => ({
  left: Math.max(a.left, b.left),
  top: Math.max(a.top, b.top),
  right: Math.min(a.right, b.right),
  bottom: Math.min(a.bottom, b.bottom),
});

export const touches = (a: Box, b: Box, reachX = 0, reachY = reachX): boolean =>
  a.left <= b.right + reachX &&
  b.left <= a.right + reachX &&
  a.top <= b.bottom + reachY &&
  b.top <= a.bottom + reachY;

export function holdsCentreOf(outer: Box, inner: Box): boolean {
  const x = (inner.left + inner.right) / 2;
  const y = middleOf(inner);
  return x >= outer.left && x <= outer.right && y >= outer.top && y <= outer.bottom;
}

export const mirrored = <Shape extends Box>(shape: Shape, pageWidth: number): Shape => ({
  ...shape,
  left: pageWidth - shape.right,
  right: pageWidth - shape.left,
});

/** Adds a shape to a list of groups, merging it with every group within reach. */
export function absorb<Group extends Box>(
  groups: Group[],
  shape: Group,
  reach: number,
  merge: (a: Group, b: Group) => Group,
): Group[] {
  const near = groups.filter((group) => touches(group, shape, reach));
  return [...groups.filter((group) => !near.includes(group)), near.reduce(merge, shape)];
}

export const shifted = <Shape extends Box>(shape: Shape, x: number, y: number): Shape => ({
  ...shape,
  left: shape.left + x,
  right: shape.right + x,
  top: shape.top + y,
  bottom: shape.bottom + y,
});
