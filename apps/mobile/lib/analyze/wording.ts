/** Returns `label` for use inside a sentence. An initial acronym such as PPR keeps its case. */
export function lowercaseLabel(label: string): string {
  return label.replace(/^[A-Z](?![A-Z])/, (letter) => letter.toLowerCase());
}

export function formatQuestion(subjectName: string, statLabel: string): string {
  const possessive = subjectName.endsWith("s") ? `${subjectName}’` : `${subjectName}’s`;
  return `What explains ${possessive} ${lowercaseLabel(statLabel)}?`;
}
