export { useArticles } from './hooks/useArticles';
export { ArticleScreen } from './screens/ArticleScreen';
export { ArticlesTab } from './screens/ArticlesTab';
