import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDeviceValue, useSession } from '@/storage';

const FRESH_MS = 3_600_000;

async function download({ request, values }, language) {
  const kept = values.get('articles');
  const upToDate = (summary) =>
    kept.list.find(({ id, version }) => id === summary.id && version === summary.version) ??
    request('GET', `/articles/${summary.id}`);
  const list =
    kept?.language === language
      ? await Promise.all((await request('GET', '/articles', { params: { bodies: false } })).map(upToDate))
      : await request('GET', '/articles');
  return { language, list };
}

/** Every article, from the device's copy, which one visit online fills. */
export function useArticles() {
  const { i18n } = useTranslation();
  const { language } = i18n;
  const session = useSession();
  const kept = useDeviceValue('articles');
  const { error, refetch } = useQuery({
    queryKey: ['articles', language],
    staleTime: kept?.language === language ? FRESH_MS : 0,
    async queryFn() {
      const articles = await download(session, language);
      if (language === i18n.language) await session.values.set('articles', articles);
      return null;
    },
  });
  return { articles: kept?.list, failure: error, retry: refetch };
}
