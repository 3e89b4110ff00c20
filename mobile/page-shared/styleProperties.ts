/** Sets each entry as the CSS custom property `--name` of a web view's page. */
export function setStyleProperties(properties: Record<string, string | number>): void {
  for (const [name, value] of Object.entries(properties)) {
    document.documentElement.style.setProperty(`--${name}`, String(value));
  }
}
