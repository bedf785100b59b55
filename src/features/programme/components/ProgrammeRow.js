import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/shared/components';
import { openScreen } from '@/shared/navigation';
import { joinFacts } from '@/shared/utils';
import { useIsPro } from '@/storage';
import { useProgramme } from '../hooks/useProgramme';

/** Today's step on Home, or what Pro would add. */
export function ProgrammeRow() {
  const { t } = useTranslation();
  const next = useProgramme().find(({ state }) => state !== 'done');
  const row = { icon: 'route', onPress: () => openScreen('Programme') };
  if (!useIsPro())
    return (
      <LinkRow
        {...row}
        label={t('terms.pro')}
        title={t('programme.upsell')}
        detail={t('programme.upsellText')}
      />
    );
  return (
    <LinkRow
      {...row}
      label={joinFacts(
        t('programme.title'),
        next && t('programme.day', { day: next.day }),
        next?.state === 'tomorrow' && t('programme.state.tomorrow'),
      )}
      title={next?.title ?? t('programme.finished')}
    />
  );
}
