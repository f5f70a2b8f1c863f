import { scaleLinear } from "d3-scale";

interface Tick {
  position: number;
  label: string;
}

export interface Axis {
  scale: (value: number) => number;
  ticks: Tick[];
}

/** Returns the minimum and maximum of `values`, widened to a span of 1 when they are equal. */
export function getExtent(values: readonly number[]): [number, number] {
  if (values.length === 0) return [0, 1];
  const min = Math.min(...values);
  const max = Math.max(...values);
  return max - min < 1e-9 ? [min, min + 1] : [min, max];
}

interface AxisOptions {
  /** Every value that the axis must cover. */
  values: readonly number[];
  /** The pixel positions of the minimum and the maximum. */
  range: [number, number];
  tickCount: number;
  /** Omits fractional ticks, for counts such as touchdowns. */
  isInteger?: boolean;
}

export function createAxis({ values, range, tickCount, isInteger = false }: AxisOptions): Axis {
  const [min, max] = getExtent(values);
  const scale = scaleLinear([min, max], range);
  const tickValues = scale
    .ticks(tickCount)
    .filter((value) => !isInteger || Number.isInteger(value));
  const formatTick = scale.tickFormat(tickCount, isInteger ? ",d" : ",f");
  return {
    scale,
    ticks: tickValues.map((value) => ({ position: scale(value), label: formatTick(value) })),
  };
}
