import { LANGUAGES } from '#rules/vocabulary.js';

export const hasPassed = ({ checks }) => checks.every(([, passed]) => passed);

const share = (items, test) => `${items.filter(test).length}/${items.length}`;
const distinct = (values) => [...new Set(values)];
const row = (name, ...cells) => name.padEnd(44) + cells.map((cell) => cell.padStart(8)).join('');

export function transcriptOf({ language, group, turns, checks }) {
  const failed = distinct(checks.filter(([, passed]) => !passed).map(([name]) => name));
  return [
    `${failed.length > 0 ? 'FAIL' : 'pass'}  ${language} ${group}  ${failed.join('; ')}`.trim(),
    ...turns.flatMap(({ message, value, problems }) => [
      `  > ${message}`,
      ...problems.map((problem) => `  ! ${problem}`),
      ...(value ? [value.text.replace(/^/gm, '    ')] : []),
    ]),
  ].join('\n');
}

export function scorecardOf(results, allowedMs) {
  const byLanguage = LANGUAGES.map((language) => results.filter((result) => result.language === language));
  const groups = distinct(results.map(({ group }) => group)).map((group) =>
    row(
      group,
      ...byLanguage.map((own) =>
        share(
          own.filter((result) => result.group === group),
          hasPassed,
        ),
      ),
    ),
  );
  const checksOf = (some) => some.flatMap(({ checks }) => checks);
  const checks = distinct(checksOf(results).map(([name]) => name)).map((name) =>
    row(
      name,
      ...byLanguage.map((own) =>
        share(
          checksOf(own).filter(([other]) => other === name),
          ([, passed]) => passed,
        ),
      ),
    ),
  );
  const times = results.flatMap(({ turns }) => turns.map(({ ms }) => ms)).sort((a, b) => a - b);
  const median = (times[Math.floor(times.length / 2)] / 1000).toFixed(1);
  return [
    row('Conversations that pass every check', ...LANGUAGES),
    ...groups,
    '',
    row('Turns that pass', ...LANGUAGES),
    ...checks,
    '',
    `Turns within the server's ${allowedMs / 1000} s: ${share(times, (ms) => ms <= allowedMs)} (median ${median} s)`,
    `Score: ${share(results, hasPassed)}`,
  ].join('\n');
}
