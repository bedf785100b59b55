export { ArticleScreen } from './screens/ArticleScreen';
export { ArticlesTab } from './screens/ArticlesTab';
