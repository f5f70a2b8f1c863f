import type { Coefficient } from "@signal-caller/api-client/schema";
import { formatInterval, formatPValue, formatSigned, joinDetails } from "@signal-caller/ui";

const MAX_FRACTION_DIGITS = 5;
/** A value of this magnitude needs only one fraction digit. */
const LARGE_MAGNITUDE = 100;
/** A larger log-scale bound is unreadable as a percentage, and its exponential can overflow. */
const MAX_LOG_BOUND = 5;

type Estimate = Pick<Coefficient, "est" | "lo95" | "hi95" | "excludesZero">;

interface CoefficientText {
  estimate: string;
  /** In the same unit as `estimate`. */
  interval: string;
  statistics: string;
  /** The fitted coefficient, when `estimate` is a percent change. */
  logEstimate: string | null;
}

function formatScientific(value: number): string {
  const [mantissa, exponent] = value.toExponential(1).split("e").map(Number);
  return value === 0 ? "0" : `${formatSigned(mantissa)}e${formatSigned(exponent, 0)}`;
}

/** Returns enough digits that an interval which excludes zero never shows a bound of zero. */
function getFractionDigits({ est, lo95, hi95, excludesZero }: Estimate, minDigits: number): number {
  const bounds = [Math.abs(lo95 ?? est), Math.abs(hi95 ?? est)];
  const largest = Math.max(...bounds);
  const smallest = excludesZero ? Math.min(...bounds) : largest / 5;
  const requiredDigits = smallest > 0 ? Math.ceil(-Math.log10(smallest)) : 0;
  return Math.max(requiredDigits, largest < LARGE_MAGNITUDE ? minDigits : 1);
}

function formatEstimate(estimate: Estimate, { minDigits = 2, suffix = "" } = {}) {
  const { est, lo95, hi95 } = estimate;
  const digits = getFractionDigits(estimate, minDigits);
  const formatValue = (value: number) =>
    (digits > MAX_FRACTION_DIGITS ? formatScientific(value) : formatSigned(value, digits)) + suffix;
  return {
    estimate: formatValue(est),
    interval:
      lo95 === null ? "No range or p-value" : `95%: ${formatInterval(lo95, hi95, formatValue)}`,
  };
}

function convertToPercentChange(logValue: number | null): number | null {
  return logValue === null ? null : 100 * Math.expm1(logValue);
}

export function formatCoefficient(coefficient: Coefficient): CoefficientText {
  const { lo95, hi95, p, effectSize, excludesZero, percentChange } = coefficient;
  const statistics = joinDetails(p !== null && formatPValue(p), `β ${formatSigned(effectSize, 2)}`);
  const fittedText = formatEstimate(coefficient);
  if (percentChange === null || (hi95 ?? 0) > MAX_LOG_BOUND) {
    return { ...fittedText, statistics, logEstimate: null };
  }
  const percentEstimate = {
    est: percentChange,
    lo95: convertToPercentChange(lo95),
    hi95: convertToPercentChange(hi95),
    excludesZero,
  };
  const percentText = formatEstimate(percentEstimate, { minDigits: 1, suffix: "%" });
  return { ...percentText, statistics, logEstimate: fittedText.estimate };
}
