interface LabelBox {
  /** The preferred center. */
  x: number;
  width: number;
}

/** Returns the center closest to `x` at which the label fits inside `chartWidth`. */
function clampLabel({ x, width }: LabelBox, chartWidth: number): number {
  return Math.min(Math.max(x, width / 2), chartWidth - width / 2);
}

/** Returns the centers of two ordered labels, moved apart if they overlap, inside `chartWidth`. */
export function separateLabels(
  left: LabelBox,
  right: LabelBox,
  chartWidth: number,
): [number, number] {
  const leftX = clampLabel(left, chartWidth);
  const rightX = clampLabel(right, chartWidth);
  const pairWidth = left.width + right.width;
  if (rightX - leftX >= pairWidth / 2) return [leftX, rightX];
  const pairX = clampLabel({ x: (leftX + rightX) / 2, width: pairWidth }, chartWidth);
  return [pairX - right.width / 2, pairX + left.width / 2];
}
