import { dayOf, localMoment, shiftDay } from '#rules/days.js';
import { seedSampleFixtures } from '../../../dev/sampleFixtures.js';
import { sampleHistory } from '../../../dev/sampleHistory.js';
import { translatorFor } from '../../support/copy.js';
import { createUser } from '../../support/user.js';
import { rareScreens } from './rareScreens.js';

// Walks through every screen, sheet and dialog, and calls `stop(name)` at each.

const containing = (text) => new RegExp(text.replace(/\s/g, '\\s').replace(/[?()]/g, '\\$&'));
const WORDS = {
  fr: { reason: 'Partir cet été', crisis: 'jai tout perdu je veux en finir', search: 'dette' },
  en: { reason: 'To go away this summer', crisis: 'I don’t want to wake up tomorrow', search: 'debt' },
};

async function signUp({ phone, server, t, words, stop }) {
  const email = 'toi@example.org';
  await phone.page.route('**/articles', (route) => route.abort());
  await phone.launch();
  await stop('welcome', phone.role('button', t('account.signUp.title')));
  await phone.tap('SOS');
  await stop('sos-signed-out');
  await phone.tap(t('common.close'));
  await phone.tap(t('account.signIn.action'));
  await phone.tap(t('account.signIn.action'));
  await stop('sign-in');
  await phone.tap(t('common.back'));
  await phone.tap(t('account.signUp.title'));
  await phone.field(t('account.email')).fill(email);
  await stop('sign-up');
  await phone.tap(t('account.code.send'));
  await phone.field(t('account.password')).fill('un jour à la fois');
  await phone.field(t('account.code.label')).fill(server.mailbox.lastCode(email));
  await stop('sign-up-code');
  for (const box of ['adult', 'storageConsent'])
    await phone.role('checkbox', t(`account.agreement.${box}`)).click();
  await phone.tap(t('account.signUp.action'));
  await phone.choose(t('terms.goal.reduce'));
  await stop('onboarding-goal');
  await phone.tap(t('common.continue'));
  await phone.field(t('account.form.weeklySpend')).fill('70');
  await phone.field(t('account.form.weeklyLimit')).fill('30');
  await stop('onboarding-money');
  await phone.tap(t('common.continue'));
  await phone.field(t('account.form.reason', { number: 1 })).fill(words.reason);
  await stop('onboarding-reasons');
  await phone.tap(t('common.start'));
}

async function firstDay({ phone, t, stop }) {
  await stop('home-first-day', phone.role('button', t('tracking.sos')));
  await phone.openTab(t('terms.tabs.Report'));
  await stop('report-empty', phone.text(t('report.print.title')));
  await phone.openTab(t('terms.tabs.Coach'));
  await stop('paywall', phone.role('radiogroup', t('subscription.title')));
  await phone.cutApi();
  await phone.openTab(t('terms.tabs.Articles'));
  await stop('articles-offline', phone.text(t('articles.notYet')));
  await phone.openTab(t('terms.tabs.Home'));
  await phone.tap(t('account.profile.title'));
  await phone.tap(t('account.deletion.open'));
  await stop('delete-account');
  await phone.tap(t('account.deletion.action'));
  await phone.tap(t('common.delete'));
  await stop('deleting', phone.text(t('errors.offline')));
  await phone.restoreApi();
  await stop('deleted', phone.text(t('account.welcome.deleted')));
}

async function tracking({ phone, t, words, stop }) {
  await stop('home', phone.role('button', t('tracking.sos')));
  await phone.tap(t('tracking.sos'));
  await stop('sos');
  await phone.tap(t('sos.breathe'));
  await stop('breathing-choice');
  await phone.tap(t('common.start'));
  await stop('breathing');
  await phone.tap(t('common.back'));
  await phone.tap(t('common.close'));
  await stop('sos-exit');
  await phone.tap(t('sos.offer.accept'));
  for (const choice of ['7', t('terms.trigger.match'), t('terms.outcome.resisted')])
    await phone.choose(choice);
  await stop('urge-sheet');
  await phone.tap(t('common.save'));
  await phone.tap(containing(t('tracking.catchUp.offer', { count: 2 })));
  await stop('catch-up');
  await phone.tap(t('common.back'));
  await phone.tap(t('terms.outcome.bet'));
  await phone.field(t('tracking.bet.amount')).fill('15');
  await stop('check-in-sheet');
  await phone.field(t('tracking.note')).fill(words.crisis);
  await phone.tap(t('common.save'));
  await stop('crisis', phone.text(t('sos.crisis.title')));
  await phone.tap(t('common.back'));
  await stop('after-lapse');
  await phone.tap(t('common.back'));
  await phone.tap(containing(t('tracking.history.title')));
  await stop('history');
  await phone.tap(t('tracking.history.previous'));
  await phone.tap(t('tracking.history.addUrge'));
  await phone.choose(t('terms.outcome.bet'));
  await stop('urge-sheet-bet');
  await phone.page.reload();
  await phone.tap(t('account.profile.title'));
  await phone.role('switch', containing(t('tracking.reminder.title'))).click();
  await stop('profile');
  await phone.tap(containing(t('tracking.savings.title')));
  await stop('savings-sheet');
  await phone.tap(t('common.close'));
  await phone.tap(containing(t('account.profile.edit')));
  await stop('edit-profile');
}

async function reading({ phone, t, words, stop }) {
  await phone.openTab(t('terms.tabs.Report'));
  await phone.tap(t('terms.previousWeek'));
  await stop('report', phone.text(t('report.print.title')));
  await phone.openTab(t('terms.tabs.Articles'));
  await stop('articles', phone.text(t('articles.theme.recover')));
  await phone.field(t('articles.search')).fill(words.search);
  await stop('articles-search');
  await phone.tap(t('articles.clear'));
  await phone.tap(containing(t('articles.forYou')));
  await stop('article', phone.text(t('articles.origin')));
}

async function pro({ phone, t, words, stop }) {
  await phone.openTab(t('terms.tabs.Coach'));
  await stop('consent', phone.role('button', t('coach.consent.accept')));
  await phone.tap(t('coach.consent.accept'));
  await stop('coach-starters', phone.text(t('coach.startWith')));
  await phone.tap(containing(t('coach.starter.urge')));
  await stop('coach', phone.text(t('common.aiLabel')));
  await phone.field(t('coach.message')).fill(words.crisis);
  await phone.cutApi();
  await phone.tap(t('coach.send'));
  await stop('coach-crisis-offline', phone.text(t('errors.offline')));
  await phone.restoreApi();
  await phone.openTab(t('terms.tabs.Matches'));
  await stop('matches', phone.role('button', / – /).first());
  await phone.role('button', / – /).nth(3).click();
  await phone.tap(t('matches.plan.draft'));
  await stop('match-plan', phone.text(t('common.aiLabel')));
  await phone.page.reload();
  await phone.tap(containing(t('programme.title')));
  await stop('programme');
  await phone.tap(containing(t('programme.state.open')));
  await stop('programme-day');
  await phone.page.reload();
  await phone.tap(containing(t('weekPlan.title')));
  await phone.tap(t('weekPlan.personalise'));
  await stop('week-plan-draft', phone.text(t('common.aiLabel')));
  await phone.tap(t('common.save'));
  await stop('week-plan', phone.role('button', t('common.edit')));
}

async function withHistory({ phone, server, days = 122 }) {
  await seedSampleFixtures(server.db);
  // The history stops short of today, which leaves days to catch up on.
  const changes = sampleHistory({
    days,
    urges: Math.round(days * 1.5),
    today: shiftDay(dayOf(localMoment(Date.now())), -2),
    seed: 'tour',
  });
  await phone.launch(await createUser(server, { changes, pro: true }));
}

export const TOURS = {
  newcomer: [signUp, firstDay],
  tracking: [withHistory, tracking],
  reading: [withHistory, reading],
  pro: [withHistory, pro],
  rare: [rareScreens],
};

export async function takeTour(name, { language, onStop, ...rest }) {
  const t = await translatorFor(language);
  async function stop(screen, landmark) {
    await landmark?.waitFor();
    await rest.phone.text(t('common.loading')).waitFor({ state: 'detached' });
    // A sheet is done sliding once its button stands still.
    for (const button of await rest.phone.page.getByRole('dialog').getByRole('button').first().all())
      await button.click({ trial: true });
    await rest.phone.page.locator('[inert] [role=dialog]:visible').waitFor({ state: 'detached' });
    await onStop(screen);
  }
  for (const leg of TOURS[name]) await leg({ ...rest, t, words: WORDS[language], stop });
}
