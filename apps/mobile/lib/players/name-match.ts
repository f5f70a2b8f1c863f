function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s.'’-]/g, "");
}

/** Whether `name` contains `searchText`, ignoring case, spaces and punctuation. */
export function isNameMatch(name: string, searchText: string): boolean {
  return normalizeName(name).includes(normalizeName(searchText));
}
