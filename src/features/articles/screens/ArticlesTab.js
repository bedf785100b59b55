import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Deferred,
  Glyph,
  Page,
  Rehearsal,
  RoundButton,
  Section,
  StatusView,
  TextField,
} from '@/shared/components';
import { useRecords } from '@/storage';
import { ArticleRow } from '../components/ArticleRow';
import { NoArticlesYet } from '../components/NoArticlesYet';
import { SuggestionCard } from '../components/SuggestionCard';
import { useArticles } from '../hooks/useArticles';
import { searchArticles } from '../utils/searchArticles';
import { ArticleScreen } from './ArticleScreen';

const Shelf = ({ title, articles }) =>
  articles.length > 0 && (
    <Section title={title}>
      {articles.map((article) => (
        <ArticleRow key={article.id} article={article} />
      ))}
    </Section>
  );

function Library({ articles }) {
  const { t } = useTranslation();
  const marks = new Map(useRecords('articleMark').map((mark) => [mark.articleId, mark]));
  const [firstTheme, ...otherThemes] = [...new Set(articles.map(({ theme }) => theme))].map((name) => (
    <Shelf
      key={name}
      title={t(`articles.theme.${name}`)}
      articles={articles.filter(({ theme }) => theme === name)}
    />
  ));
  return (
    <>
      <SuggestionCard unread={articles.filter(({ id }) => !marks.get(id)?.read)} />
      <Shelf title={t('articles.savedShelf')} articles={articles.filter(({ id }) => marks.get(id)?.saved)} />
      {firstTheme}
      <Deferred>{otherThemes}</Deferred>
      <Rehearsal>
        <ArticleScreen route={{ params: { id: articles[0]?.id } }} />
      </Rehearsal>
    </>
  );
}

function Results({ articles }) {
  const { t } = useTranslation();
  if (articles.length === 0)
    return <StatusView icon="search" title={t('articles.noResult')} text={t('articles.tryAnother')} />;
  return <Shelf title={t('articles.results', { count: articles.length })} articles={articles} />;
}

export function ArticlesTab() {
  const { t } = useTranslation();
  const { articles, ...download } = useArticles();
  const [query, setQuery] = useState('');
  const searched = useDeferredValue(query.trim());
  return (
    <Page title={t('terms.tabs.Articles')}>
      <TextField
        hideLabel
        label={t('articles.search')}
        placeholder={t('articles.search')}
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
        trailing={
          query ? (
            <RoundButton kind="bare" icon="close" label={t('articles.clear')} onPress={() => setQuery('')} />
          ) : (
            <Glyph name="search" color="quiet" />
          )
        }
      />
      {!articles && <NoArticlesYet {...download} />}
      {articles &&
        (searched ? (
          <Results articles={searchArticles(articles, searched)} />
        ) : (
          <Library articles={articles} />
        ))}
    </Page>
  );
}
