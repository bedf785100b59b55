/** When a plan's reminder is due, as `{at}` in ms, or the `{obstacle}` to having one. */
export function matchReminder({ fixture, remindMinutesBefore, now }) {
  if (!fixture.kickoffConfirmed) return { obstacle: 'unconfirmed' };
  const at = Date.parse(fixture.kickoff) - remindMinutesBefore * 60_000;
  return at > now ? { at } : { obstacle: 'passed' };
}
