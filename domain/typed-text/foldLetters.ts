/** Drops case and accents, and reads the Turkish `İ` and `ı` as `i`. */
export function foldLetters(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replace(/ı/g, 'i');
}
