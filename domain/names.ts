const turkishOrder = new Intl.Collator('tr');

export function compareNames(first: string, second: string): number {
  return turkishOrder.compare(first, second);
}

function searchable(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ı', 'i');
}

/** A test for the texts of a row: every typed word is in them, whatever the case or keyboard. */
export function searchFor(typed: string): (...texts: string[]) => boolean {
  const words = searchable(typed).split(/\s+/).filter(Boolean);
  return (...texts) => {
    if (words.length === 0) return true;
    const row = searchable(texts.join(' '));
    return words.every((word) => row.includes(word));
  };
}
