import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/shared/components';
import { openScreen } from '@/shared/navigation';
import { joinFacts } from '@/shared/utils';
import { useArticleMark } from '../hooks/useArticleMark';

const ICONS = {
  'what-is-an-urge': 'urge',
  'know-your-triggers': 'compass',
  'why-the-operator-wins': 'scale',
  'illusion-of-control': 'brain',
  'chasing-losses': 'repeat',
  'accumulators-and-live-betting': 'layers',
  'ads-and-tipsters': 'ad',
  'watching-a-match': 'tv',
  payday: 'wallet',
  'self-exclusion': 'shield',
  'boredom-sleep-mood': 'moon',
  'after-a-lapse': 'sunrise',
  'reduce-or-stop': 'signpost',
  debt: 'document',
  'telling-someone': 'people',
  'professional-help': 'care',
};

export const iconOf = ({ id }) => ICONS[id] ?? 'book';

export const ArticleRow = memo(function ArticleRow({ article, open = openScreen }) {
  const { t } = useTranslation();
  const [{ read, saved }] = useArticleMark(article.id);
  return (
    <LinkRow
      icon={iconOf(article)}
      label={joinFacts(
        t('terms.minutesShort', { minutes: article.minutes }),
        read && t('articles.read'),
        saved && t('articles.saved'),
      )}
      title={article.title}
      onPress={() => open('Article', { id: article.id })}
    />
  );
});
