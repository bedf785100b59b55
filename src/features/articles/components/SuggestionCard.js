import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { weekStartOf } from '#rules/days.js';
import { suggestArticle } from '#rules/takeaways.js';
import { weekReport } from '#rules/weekReport.js';
import { AppText, Card, Glyph, Touch } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import { space } from '@/shared/theme';
import { joinFacts, showTakeaway } from '@/shared/utils';
import { useHistory } from '@/storage';
import { iconOf } from './ArticleRow';

export function SuggestionCard({ unread }) {
  const { t } = useTranslation();
  const weekStart = weekStartOf(useToday());
  const report = weekReport(useHistory(weekStart), weekStart);
  const { articleId, reason } = suggestArticle(
    report,
    unread.map(({ id }) => id),
  );
  const article = unread.find(({ id }) => id === articleId);

  if (!article) return null;
  return (
    <Touch onPress={() => openScreen('Article', { id: articleId })}>
      <Card accent="held" style={styles.card}>
        <Glyph name={iconOf(article)} color="held" size={28} />
        <AppText look="label" color="held">
          {joinFacts(t('articles.forYou'), t('terms.minutesShort', { minutes: article.minutes }))}
        </AppText>
        <AppText look="heading">{article.title}</AppText>
        <AppText color="quiet">{reason ? showTakeaway(reason) : t('articles.nextUnread')}</AppText>
      </Card>
    </Touch>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
