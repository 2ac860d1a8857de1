// Letters that Unicode does not split into a base letter and an accent.
const PLAIN: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', đ: 'd', ħ: 'h', ł: 'l', '’': "'" };

/** Text as it is compared and searched: no case, accents, wide letters or spare spaces. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæßøđħł’\uff01-\uff5e]/g, (letter) => PLAIN[letter] ?? letter.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim();
}

/** The same for names, whose hyphens people leave out: "Côte-d'Or", "chou-fleur". */
export function foldName(name: string): string {
  return fold(name.replace(/-/g, ' '));
}
