const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes the differences that search ignores: case, accents and the Greek final sigma. */
export function normalizeText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '').replace(/ς/g, 'σ');
}
