const DECIMAL_NUMBER = /^-?\d+([.,]\d+)?$/;
const GROUPED_INTEGER = /^\d{1,3}([., ]\d{3})+$/;

/** Accepts a decimal point or comma. Any other text is returned, for validation to report. */
export function parseDecimal(text: string): number | string {
  return DECIMAL_NUMBER.test(text.trim()) ? Number(text.replace(',', '.')) : text;
}

/** Reads `2.500` and `2,500` as 2500. Any other text is returned, for validation to report. */
export function parseInteger(text: string): number | string {
  const digits = GROUPED_INTEGER.test(text.trim()) ? text.replace(/\D/g, '') : text.trim();
  return /^-?\d+$/.test(digits) ? Number(digits) : text;
}

export function parseNames(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map((name) => name.trim())
    .filter(Boolean);
}

export function isInsecureUrl(value: unknown): boolean {
  return typeof value === 'string' && /^http:\/\//i.test(value);
}
