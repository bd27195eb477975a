/** Removes what Readability keeps although it is not part of the article. */
export function removeBoilerplate(article: Element): void {
  for (const element of article.querySelectorAll('nav, form')) {
    element.remove();
  }
}
