/** Joins the parts of a detail line with a middle dot, omitting missing and empty parts. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
