/** "A", "A and B", "A, B and C"; past `most`, "A, B and 3 more". */
export function listOf(names: readonly string[], most = Infinity): string {
  const shown =
    names.length > most ? [...names.slice(0, most - 1), `${names.length - most + 1} more`] : names;
  return shown.length < 2
    ? shown.join('')
    : `${shown.slice(0, -1).join(', ')} and ${shown[shown.length - 1]}`;
}
