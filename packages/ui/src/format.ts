type OptionalNumber = number | null | undefined;

const MISSING_VALUE = "–";
const MINUS_SIGN = "−";
const MIN_DISPLAYED_P_VALUE = 0.001;
const P_VALUE_THRESHOLDS = new Set([0.01, 0.05, 0.1]);

// Constructing an Intl.NumberFormat is slow on Hermes, so there is one per precision.
const numberFormats = new Map<number, Intl.NumberFormat>();

function getNumberFormat(fractionDigits: number): Intl.NumberFormat {
  const numberFormat =
    numberFormats.get(fractionDigits) ??
    new Intl.NumberFormat("en-US", {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(fractionDigits, numberFormat);
  return numberFormat;
}

function isFiniteNumber(value: OptionalNumber): value is number {
  return Number.isFinite(value);
}

function formatWithSign(value: OptionalNumber, fractionDigits: number, plusSign: string): string {
  if (!isFiniteNumber(value)) return MISSING_VALUE;
  const magnitude = getNumberFormat(fractionDigits).format(Math.abs(value));
  const roundsToZero = !/[1-9]/.test(magnitude);
  if (roundsToZero) return magnitude;
  return (value < 0 ? MINUS_SIGN : plusSign) + magnitude;
}

/** Formats `value` with a true minus sign. A missing or non-finite value gives a dash. */
export function formatNumber(value: OptionalNumber, fractionDigits = 1): string {
  return formatWithSign(value, fractionDigits, "");
}

/** Like `formatNumber`, with a plus sign on positive values. */
export function formatSigned(value: OptionalNumber, fractionDigits = 1): string {
  return formatWithSign(value, fractionDigits, "+");
}

export function formatPValue(pValue: OptionalNumber): string {
  if (!isFiniteNumber(pValue)) return `p = ${MISSING_VALUE}`;
  if (pValue < MIN_DISPLAYED_P_VALUE) return `p < ${MIN_DISPLAYED_P_VALUE}`;
  const text = formatNumber(pValue, 3);
  // "p = 0.100" would contradict a verdict that requires p < 0.1.
  const roundsUpToThreshold = P_VALUE_THRESHOLDS.has(Number(text)) && pValue < Number(text);
  return `p ${roundsUpToThreshold ? "<" : "="} ${text}`;
}

export function formatInterval(
  low: OptionalNumber,
  high: OptionalNumber,
  formatValue: (value: number) => string = formatNumber,
): string {
  if (!isFiniteNumber(low) || !isFiniteNumber(high)) return MISSING_VALUE;
  return `${formatValue(low)} to ${formatValue(high)}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count, 0)} ${count === 1 ? singular : plural}`;
}

/** Formats an inclusive range of seasons or weeks. */
export function formatSpan([first, last]: readonly number[]): string {
  return first === last ? `${first}` : `${first}–${last}`;
}

/** Joins the non-empty `details` with a middle dot. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}
