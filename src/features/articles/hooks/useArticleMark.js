import { showFailure } from '@/shared/components';
import { useRecord, useSession } from '@/storage';

export function useArticleMark(articleId) {
  const session = useSession();
  const mark = useRecord('articleMark', articleId) ?? { articleId, read: false, saved: false };
  return [
    mark,
    (change) => session.save([{ kind: 'articleMark', data: { ...mark, ...change } }]).catch(showFailure),
  ];
}
