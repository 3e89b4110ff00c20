// An accent on the first vowel separates a would-be diphthong; capitals show that with a diaeresis.
const SEPARATED_DIPHTHONG = /([ΑΕΟ])\u0301([ΙΥ])(?!\u0308)/g;
const GREEK_ACCENT = /([Α-Ω]\u0308?)\u0301/g;

/** Upper-cases `text`. Greek capitals lose their accents (Μαΐου → ΜΑΪΟΥ); Latin ones keep them. */
export function convertToUpperCase(text: string): string {
  return text
    .toUpperCase()
    .normalize('NFD')
    .replace(SEPARATED_DIPHTHONG, '$1$2\u0308')
    .replace(GREEK_ACCENT, '$1')
    .normalize('NFC');
}
