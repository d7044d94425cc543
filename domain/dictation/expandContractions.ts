/** After any other word, `'s` may be a possessive. */
const SUBJECT = '(he|she|it|that|there|here|what|who|where|when|how)';

/** In order: the exceptions come before the rule that would otherwise take them. */
const EXPANSIONS: [RegExp, string][] = [
  [/\b(c)an['’]t\b/gi, '$1annot'],
  [/\b(w)on['’]t\b/gi, '$1ill not'],
  [/\b(s)han['’]t\b/gi, '$1hall not'],
  [/\b(?!ain)([a-z]+)n['’]t\b/gi, '$1 not'],
  [/\b(let)['’]s\b/gi, '$1 us'],
  [/\b['’]m\b/gi, ' am'],
  [/\b['’]re\b/gi, ' are'],
  [/\b['’]ve\b/gi, ' have'],
  [/\b['’]ll\b/gi, ' will'],
  [/\b['’]d(?= (?:better|been|had)\b)/gi, ' had'],
  [/\b['’]d\b/gi, ' would'],
  [new RegExp(`\\b${SUBJECT}['’]s(?= (?:got|been|had)\\b)`, 'gi'), '$1 has'],
  [new RegExp(`\\b${SUBJECT}['’]s\\b`, 'gi'), '$1 is'],
];

export function expandContractions(text: string): string {
  return EXPANSIONS.reduce((expanded, [short, long]) => expanded.replace(short, long), text);
}
