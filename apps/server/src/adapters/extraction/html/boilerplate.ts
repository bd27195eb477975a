/** A rule that selects more than this share of the text has mistaken the article for boilerplate. */
const MAX_BOILERPLATE_SHARE = 0.3;
const MIN_LINK_LIST_LINK_COUNT = 3;
const MIN_LINK_LIST_DENSITY = 0.85;

/** Matches a whole word of a class or ID, such as "author" in "post-author-box". */
const BOILERPLATE_NAME =
  /(^|[^a-z])(ads?|advert\w*|author|bio|breadcrumbs?|byline|comments?|cookies?|dateline|newsletter|promo|recommended|related|share|sharing|subscribe|timestamp|trending)([^a-z]|$)/i;
/** A heading's ID is made from its words, and syntax highlighters use the class "comment". */
const CONTENT_SELECTOR = 'h1, h2, h3, h4, h5, h6, pre, code, table, blockquote';

function getTextLength(elements: Iterable<Element>): number {
  return [...elements].reduce((length, element) => length + element.textContent.replace(/\s+/g, '').length, 0);
}

function findNamedBoilerplate(article: Element): Element[] {
  return [...article.querySelectorAll('div, section, header, p, ul')].filter(
    (element) => BOILERPLATE_NAME.test(`${element.className} ${element.id}`) && !element.closest(CONTENT_SELECTOR),
  );
}

/** Finds blocks such as "More from this section", which consist almost wholly of links. */
function findLinkLists(article: Element): Element[] {
  return [...article.querySelectorAll('div, section, nav, ul')].filter((block) => {
    const links = block.querySelectorAll('a');
    return (
      links.length >= MIN_LINK_LIST_LINK_COUNT && getTextLength(links) > MIN_LINK_LIST_DENSITY * getTextLength([block])
    );
  });
}

/** Finds the `<article>` elements outside the longest one, which are previews of other stories. */
function findOtherArticles(article: Element): Element[] {
  const articles = [...article.querySelectorAll('article')];
  const [longestArticle] = articles.toSorted((first, second) => getTextLength([second]) - getTextLength([first]));
  return articles.filter((element) => !longestArticle?.contains(element));
}

/** `elements` are in document order. */
function selectOutermost(elements: Element[]): Element[] {
  const outermostElements: Element[] = [];
  for (const element of elements) {
    if (!outermostElements.at(-1)?.contains(element)) {
      outermostElements.push(element);
    }
  }
  return outermostElements;
}

/** Removes what Readability keeps although it is not part of the article. */
export function removeBoilerplate(article: Element): void {
  for (const findElements of [findOtherArticles, findNamedBoilerplate, findLinkLists]) {
    const elements = selectOutermost(findElements(article));
    if (getTextLength(elements) <= MAX_BOILERPLATE_SHARE * getTextLength([article])) {
      elements.forEach((element) => element.remove());
    }
  }
}
