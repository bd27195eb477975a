const PARAGRAPH_SEPARATOR = '\n\n';

/** Compares whole paragraphs: "Invoice unpaid" does not have "paid". */
export function hasParagraph(note: string, paragraph: string): boolean {
  const padText = (text: string): string => PARAGRAPH_SEPARATOR + text + PARAGRAPH_SEPARATOR;
  return padText(note).includes(padText(paragraph));
}

/** Adds `addition` to `note` as a new paragraph, unless it is empty or `note` already has that paragraph. */
export function appendNote(note: string, addition: string): string {
  const paragraph = addition.trim();
  if (!paragraph || hasParagraph(note, paragraph)) {
    return note;
  }
  return note ? note + PARAGRAPH_SEPARATOR + paragraph : paragraph;
}
