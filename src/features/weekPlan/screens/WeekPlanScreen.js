import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shiftDay, weekStartOf } from '#rules/days.js';
import { LIMITS, WEEKDAYS } from '#rules/vocabulary.js';
import {
  AiLabel,
  AppText,
  ButtonRow,
  FailureNotice,
  Page,
  PeriodPicker,
  SaveButtons,
  askToDiscard,
  offerUndo,
  showFailure,
} from '@/shared/components';
import { useToday, useValidation } from '@/shared/hooks';
import { showWeek, textError } from '@/shared/utils';
import { useAiDraft, useDraft, useRecord, useSession } from '@/storage';
import { ActionsChecklist } from '../components/ActionsChecklist';
import { ActionsEditor } from '../components/ActionsEditor';

const written = (items) =>
  items.map((item) => ({ ...item, text: item.text.trim() })).filter(({ text }) => text);

/** The user's own actions stay; drafted ones take the places left. */
const withDrafted = (own, drafted) =>
  WEEKDAYS.flatMap((day) =>
    [...written(own), ...drafted]
      .filter((item) => item.day === day)
      .filter((item, place, ofDay) => ofDay.findIndex(({ text }) => text === item.text) === place)
      .slice(0, LIMITS.actionsPerDay),
  );

function Week({ weekStart }) {
  const { t } = useTranslation();
  const session = useSession();
  const saved = useRecord('weekPlan', weekStart) ?? { weekStart, items: [], aiDrafted: false };
  const [{ edited }, edit] = useDraft(`weekPlan/${weekStart}`);
  const plan = edited ?? saved;
  const keep = (data) => session.save([{ kind: 'weekPlan', data }]);

  const { errors, validate } = useValidation(() => ({
    value: { ...plan, items: written(plan.items) },
    errors: { items: plan.items.map(({ text }) => textError(text, LIMITS.weekAction)) },
  }));
  const draft = useAiDraft({ kind: 'week', weekStart }, ({ items }) =>
    edit((latest) => ({
      edited: { weekStart, aiDrafted: true, items: withDrafted((latest.edited ?? saved).items, items) },
    })),
  );

  async function save() {
    const data = validate();
    if (!data) return;
    offerUndo(t('matches.plan.saved'), await keep(data));
    edit({ edited: null });
  }
  async function giveUp() {
    if (JSON.stringify(edited) === JSON.stringify(saved) || (await askToDiscard())) edit({ edited: null });
  }

  return (
    <>
      {plan.items.length === 0 && <AppText color="quiet">{t('weekPlan.intro')}</AppText>}
      <ButtonRow
        buttons={[
          { icon: 'ai', label: t('weekPlan.personalise'), busy: draft.busy, onPress: draft.run },
          edited
            ? { label: t('common.discard.action'), onPress: giveUp }
            : {
                icon: 'edit',
                label: t(saved.items.length > 0 ? 'common.edit' : 'weekPlan.write'),
                onPress: () => edit({ edited: saved }),
              },
        ]}
      />
      <FailureNotice failure={draft.failure} onRetry={draft.run} />
      {plan.aiDrafted && <AiLabel />}
      {edited ? (
        <>
          <ActionsEditor
            {...plan}
            errors={errors.items}
            onChange={(items) => edit({ edited: { ...plan, items } })}
          />
          <SaveButtons errors={errors} onSave={save} />
        </>
      ) : (
        <ActionsChecklist {...plan} onChange={(items) => keep({ ...plan, items }).catch(showFailure)} />
      )}
    </>
  );
}

export function WeekPlanScreen() {
  const { t } = useTranslation();
  const thisWeek = weekStartOf(useToday());
  const [weekStart, setWeekStart] = useState(thisWeek);
  return (
    <Page form back title={t('weekPlan.title')}>
      <PeriodPicker
        title={showWeek(weekStart)}
        previous={{
          label: t('terms.previousWeek'),
          disabled: weekStart <= thisWeek,
          onPress: () => setWeekStart(shiftDay(weekStart, -7)),
        }}
        next={{
          label: t('terms.nextWeek'),
          disabled: weekStart > thisWeek,
          onPress: () => setWeekStart(shiftDay(weekStart, 7)),
        }}
      />
      <Week key={weekStart} weekStart={weekStart} />
    </Page>
  );
}
