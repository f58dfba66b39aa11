export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map(word => Array.from(word ?? '')[0]?.toUpperCase()).join('');
}

/** Returns "1 item" or "3 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts of a subtitle, leaving out those that do not apply. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

const MAX_LISTED_NAME_COUNT = 3;

/** Returns "A, B" or "A, B, C and 2 more". */
export function summarizeNames(names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  return otherCount > 0 ? `${listedNames} and ${otherCount} more` : listedNames;
}

function removeCaseAndAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function includesSearchText(text: string, searchText: string): boolean {
  return removeCaseAndAccents(text).includes(removeCaseAndAccents(searchText.trim()));
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
