import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { AppText, Page, RoundButton, Section, StatusView } from '@/shared/components';
import { replaceScreen } from '@/shared/navigation';
import { space, tone } from '@/shared/theme';
import { joinFacts } from '@/shared/utils';
import { ArticleRow } from '../components/ArticleRow';
import { MarkdownBody } from '../components/MarkdownBody';
import { NoArticlesYet } from '../components/NoArticlesYet';
import { useArticleMark } from '../hooks/useArticleMark';
import { useArticles } from '../hooks/useArticles';

const READ_FROM = 0.9;

function Reader({ article, next }) {
  const { t } = useTranslation();
  const [{ read, saved }, mark] = useArticleMark(article.id);
  const [progress] = useState(() => new Animated.Value(0));
  const hasReachedEnd = useRef(read);

  function follow({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const share = contentOffset.y / Math.max(1, contentSize.height - layoutMeasurement.height);
    progress.setValue(share);
    if (share < READ_FROM || hasReachedEnd.current) return;
    hasReachedEnd.current = true;
    mark({ read: true });
  }

  return (
    <Page
      back
      actions={
        <RoundButton
          icon={saved ? 'saved' : 'save'}
          kind={saved ? 'primary' : 'raised'}
          label={t(saved ? 'articles.unsave' : 'articles.save')}
          onPress={() => mark({ saved: !saved })}
        />
      }
      underHeader={<Animated.View style={[styles.progress, { transform: [{ scaleX: progress }] }]} />}
      onScroll={follow}
    >
      <AppText look="label" color="held" style={styles.theme}>
        {joinFacts(
          t(`articles.theme.${article.theme}`),
          t('terms.minutesShort', { minutes: article.minutes }),
        )}
      </AppText>
      <AppText role="heading" look="headline">
        {article.title}
      </AppText>
      <MarkdownBody markdown={article.body}>
        <AppText look="caption">{t('articles.origin')}</AppText>
        {next && (
          <Section title={t('articles.next')}>
            <ArticleRow article={next} open={replaceScreen} />
          </Section>
        )}
      </MarkdownBody>
    </Page>
  );
}

export function ArticleScreen({ route }) {
  const { t } = useTranslation();
  const { articles, ...download } = useArticles();
  const index = articles?.findIndex(({ id }) => id === route.params.id);
  if (index >= 0)
    return <Reader key={route.params.id} article={articles[index]} next={articles[index + 1]} />;
  return (
    <Page back>
      {articles ? <StatusView icon="book" title={t('articles.gone')} /> : <NoArticlesYet {...download} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: { height: 3, backgroundColor: tone.held, transformOrigin: 'left' },
  theme: { marginTop: space.sm },
});
