import type { Coefficient } from "@signal-caller/api-client/schema";
import { formatInterval, formatPValue, formatSigned, joinDetails } from "@signal-caller/ui";

const MIN_FRACTION_DIGITS = 2;
const MAX_FRACTION_DIGITS = 5;
const LARGE_MAGNITUDE = 100;

export interface CoefficientText {
  estimate: string;
  interval: string;
  statistics: string;
  /** Null unless the model is exponential. */
  percentChange: string | null;
}

/** Returns `label` for use inside a sentence. An initial acronym such as PPR keeps its case. */
export function lowercaseLabel(label: string): string {
  return label.replace(/^[A-Z](?![A-Z])/, (letter) => letter.toLowerCase());
}

export function formatQuestion(subjectName: string, statLabel: string): string {
  const possessive = subjectName.endsWith("s") ? `${subjectName}’` : `${subjectName}’s`;
  return `What explains ${possessive} ${lowercaseLabel(statLabel)}?`;
}

function formatScientific(value: number): string {
  const [mantissa, exponent] = value.toExponential(1).split("e").map(Number);
  return value === 0 ? "0" : `${formatSigned(mantissa)}e${formatSigned(exponent, 0)}`;
}

/** Uses enough digits that an interval which excludes zero never shows a bound of zero. */
function createValueFormat({ est, lo95, hi95, excludesZero }: Coefficient) {
  const bounds = [Math.abs(lo95 ?? est), Math.abs(hi95 ?? est)];
  const largest = Math.max(...bounds);
  const smallest = excludesZero ? Math.min(...bounds) : largest / 5;
  const neededDigits = smallest > 0 ? Math.ceil(-Math.log10(smallest)) : 0;
  const digits = Math.max(neededDigits, largest < LARGE_MAGNITUDE ? MIN_FRACTION_DIGITS : 1);
  return (value: number) =>
    digits > MAX_FRACTION_DIGITS ? formatScientific(value) : formatSigned(value, digits);
}

export function formatCoefficient(coefficient: Coefficient): CoefficientText {
  const { est, lo95, hi95, p, effectSize, percentChange } = coefficient;
  const formatValue = createValueFormat(coefficient);
  return {
    estimate: formatValue(est),
    interval:
      lo95 === null ? "No range or p-value" : `95%: ${formatInterval(lo95, hi95, formatValue)}`,
    statistics: joinDetails(p !== null && formatPValue(p), `β ${formatSigned(effectSize, 2)}`),
    percentChange: percentChange === null ? null : `${formatSigned(percentChange)}%`,
  };
}
