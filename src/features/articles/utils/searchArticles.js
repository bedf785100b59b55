import { foldText } from '#rules/plainText.js';

// Folded once an article, not once a keystroke.
const foldedTexts = new WeakMap();
function foldedOf(article) {
  if (!foldedTexts.has(article)) {
    const heading = foldText(`${article.title} ${article.summary}`);
    foldedTexts.set(article, { heading, whole: `${heading} ${foldText(article.body)}` });
  }
  return foldedTexts.get(article);
}

/** The articles that hold every word, those with them in the title or summary first. */
export function searchArticles(articles, query) {
  const words = foldText(query).split(/[\s,.;:!?«»"]+/);
  const holdsAll = (part) => (article) => words.every((word) => foldedOf(article)[part].includes(word));
  return [...new Set([...articles.filter(holdsAll('heading')), ...articles.filter(holdsAll('whole'))])];
}
