import { useTranslation } from 'react-i18next';
import { clockTimeOf, dayOf, localMoment } from '#rules/days.js';
import { matchReminder } from '#rules/matchReminder.js';
import { LIMITS, RISKS } from '#rules/vocabulary.js';
import {
  ActionButton,
  AiLabel,
  ChoiceGroup,
  FailureNotice,
  Page,
  SaveButtons,
  StatusView,
  TextField,
  offerUndo,
  showFailure,
} from '@/shared/components';
import { useNow, useReminderPermission, useValidation } from '@/shared/hooks';
import { goBack } from '@/shared/navigation';
import { capitalise, showDay, textError } from '@/shared/utils';
import { useAiDraft, useDeviceValue, useDraft, useRecord, useSession } from '@/storage';
import { FixtureRow } from '../components/FixtureRow';
import { findFixture } from '../hooks/useFixtures';

const LEAD_MINUTES = [15, 30, 60, 120, 240];
const NEW_PLAN = { risk: 'medium', plan: '', remindMinutesBefore: 60, aiDrafted: false };

function PlanForm({ fixture }) {
  const { t } = useTranslation();
  const session = useSession();
  const permission = useReminderPermission();
  const saved = useRecord('matchPlan', fixture.id);
  const [edits, edit, discard] = useDraft(`matchPlan/${fixture.id}`);
  const values = { ...NEW_PLAN, ...saved, ...edits, fixtureId: fixture.id };
  const { errors, validate } = useValidation(() => ({
    value: values,
    errors: { plan: values.plan.trim() ? textError(values.plan, LIMITS.matchPlan) : t('matches.plan.empty') },
  }));

  // The draft joins what the user has written, and never replaces it.
  const draft = useAiDraft({ kind: 'match', fixtureId: fixture.id, risk: values.risk }, ({ text }) =>
    edit(({ plan = values.plan }) => ({ plan: `${plan}\n\n${text}`.trim(), aiDrafted: true })),
  );

  async function keep(data) {
    offerUndo(
      t(data ? 'matches.plan.saved' : 'matches.plan.deleted'),
      await session.save([{ kind: 'matchPlan', id: fixture.id, data }]),
    );
    discard();
    goBack();
    if (data) permission.ask().catch(showFailure);
  }

  const { at, obstacle } = matchReminder({ ...values, fixture, now: Date.parse(useNow()) });
  const leadLabel = (minutes) =>
    minutes < 60 ? t('terms.minutesShort', { minutes }) : t('terms.hoursShort', { hours: minutes / 60 });
  return (
    <>
      <FixtureRow
        fixture={fixture}
        detail={capitalise(showDay(dayOf(localMoment(fixture.kickoff)), 'long'))}
      />
      <ChoiceGroup
        label={t('matches.plan.risk')}
        shape="wide"
        options={RISKS.map((risk) => ({ value: risk, label: t(`matches.risk.${risk}`) }))}
        value={values.risk}
        onChange={(risk) => edit({ risk })}
      />
      <TextField
        multiline
        rows={5}
        label={t('matches.plan.text')}
        placeholder={t('matches.plan.placeholder')}
        max={LIMITS.matchPlan}
        value={values.plan}
        error={errors.plan}
        onChangeText={(plan) => edit({ plan, aiDrafted: values.aiDrafted && plan !== '' })}
      />
      {values.aiDrafted && <AiLabel />}
      <ActionButton
        compact
        kind="outline"
        icon="ai"
        label={t('matches.plan.draft')}
        busy={draft.busy}
        onPress={draft.run}
      />
      <FailureNotice failure={draft.failure} onRetry={draft.run} />
      <ChoiceGroup
        label={t('matches.reminder.label')}
        options={LEAD_MINUTES.map((minutes) => ({ value: minutes, label: leadLabel(minutes) }))}
        value={values.remindMinutesBefore}
        hint={
          obstacle
            ? t(`matches.reminder.${obstacle}`)
            : t('matches.reminder.at', { time: clockTimeOf(localMoment(at)) })
        }
        onChange={(remindMinutesBefore) => edit({ remindMinutesBefore })}
      />
      <SaveButtons
        errors={errors}
        onSave={() => validate() && keep(values)}
        onDelete={saved && (() => keep(null))}
      />
    </>
  );
}

export function MatchPlanScreen({ route }) {
  const { t } = useTranslation();
  const fixture = findFixture(useDeviceValue('fixtures'), route.params.fixtureId);
  return (
    <Page form back title={t('matches.plan.title')}>
      {fixture ? <PlanForm fixture={fixture} /> : <StatusView icon="calendar" title={t('matches.gone')} />}
    </Page>
  );
}
