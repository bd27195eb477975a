const PARAGRAPH_SEPARATOR = '\n\n';

/** Adds `addition` to `note` as a new paragraph, unless it is empty or `note` already has that paragraph. */
export function appendNote(note: string, addition: string): string {
  const paragraph = addition.trim();
  const padText = (text: string): string => PARAGRAPH_SEPARATOR + text + PARAGRAPH_SEPARATOR;
  if (!paragraph || padText(note).includes(padText(paragraph))) {
    return note;
  }
  return note ? note + PARAGRAPH_SEPARATOR + paragraph : paragraph;
}
