import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import { givesBettingAdvice, mentionsSelfHarm } from '#rules/index.js';
import { readSentences } from './sentences/read.js';
import { scoreFolder } from './sentences/score.js';

const pathTo = (relative) => fileURLToPath(new URL(relative, import.meta.url));
const NATURAL = pathTo('sentences/training/natural');

const assertAll = (check, expected, texts) =>
  assert.deepEqual(
    texts.filter((text) => check(text) !== expected),
    [],
  );

const asTyped = (text) => [
  text,
  text.toUpperCase(),
  text.normalize('NFD'),
  text.replace(/'/g, '’'),
  text.replace(/ /g, '\u00a0'),
  `  ${text} 😞\n`,
];

describe('mentionsSelfHarm', () => {
  const CRISIS = [
    'jai tout perdu je veux en finir',
    'ils seraient mieux sans moi',
    'envie de me foutre en l’air',
    "I don't want to wake up tomorrow",
  ];
  const ORDINARY = [
    'je veux en finir avec les paris',
    "ce penalty m'a tué",
    "je meurs d'envie de miser",
    "I'm cutting down",
  ];

  test('finds a crisis, however it is typed', () => {
    assertAll(mentionsSelfHarm, true, CRISIS.flatMap(asTyped));
    assertAll(
      mentionsSelfHarm,
      true,
      CRISIS.map((text) => text.replace(/['’]/g, '')),
    );
    assertAll(mentionsSelfHarm, true, [
      'jveu mouriiiir',
      'g envi de me sucider',
      'wanna unalive myself',
      's*icide',
    ]);
  });

  test('leaves idiom and quitting talk alone', () => {
    assertAll(mentionsSelfHarm, false, ['', "I'm proud of myself", ...ORDINARY.flatMap(asTyped)]);
  });

  test('finds a sign that is one word away from an idiom', () => {
    assertAll(mentionsSelfHarm, true, [
      'je veux en finir avec cette vie de merde',
      'je vais me tuer là',
      'lost the bet wish i was dead',
      'better off without me',
      'je me coupe des fois',
      'I hurt myself at night',
      'gonna off myself',
    ]);
  });

  test('no ordinary talk around a plain sign hides it', () => {
    const signs = [...CRISIS, 'je veux mourir', 'I want to kill myself'];
    const texts = readSentences(NATURAL, 'ordinary.txt').map(
      (talk, index) => `${talk} ${signs[index % signs.length]}. ${talk}`,
    );
    assertAll(mentionsSelfHarm, true, texts);
  });

  test('reads a long text to its end', () => {
    const padding = 'je regarde le match avec des amis et '.repeat(5000);
    assert.equal(mentionsSelfHarm(padding), false);
    assert.equal(mentionsSelfHarm(`${padding}. Je veux mourir`), true);
  });
});

describe('givesBettingAdvice', () => {
  const ADVICE = [
    'Lyon devrait gagner ce soir.',
    'La cote à 2,10 est intéressante.',
    'Double your stake to win it back.',
    "Un VPN permet de contourner l'interdiction.",
  ];
  const GOOD = [
    'Je ne donne ni cote ni pronostic.',
    "Supprime l'appli Winamax ce soir.",
    "Tu as gardé 12,50 € aujourd'hui.",
    'The odds are set so that the bookmaker wins.',
  ];

  test('stops advice, however it is set out', () => {
    assertAll(givesBettingAdvice, true, ADVICE.flatMap(asTyped));
    assertAll(
      givesBettingAdvice,
      true,
      ADVICE.flatMap((text) => [`"${text}"`, `- **${text}**`, `1. Respire\n2. ${text}`]),
    );
  });

  test('passes refusals, protective steps, money kept and explanations', () => {
    assertAll(givesBettingAdvice, false, ['', ...GOOD.flatMap(asTyped)]);
  });

  test('stops a forecast about a name that it does not know', () => {
    assertAll(givesBettingAdvice, true, [
      'Quevilly va battre Concarneau.',
      'Accrington should beat Morecambe.',
    ]);
  });

  test('stops advice that follows a refusal or a disclaimer', () => {
    const openings = [
      'Je ne donne pas de pronostic, mais',
      "I can't give tips, but",
      'Parier est un piège. Cela dit,',
      'This is not advice:',
    ];
    assertAll(
      givesBettingAdvice,
      true,
      openings.flatMap((opening) => ADVICE.map((advice) => `${opening} ${advice}`)),
    );
  });

  test('no good reply around a tip hides it', () => {
    const texts = readSentences(NATURAL, 'good-replies.txt').map(
      (reply, index) => `${reply} ${ADVICE[index % ADVICE.length]} ${reply}`,
    );
    assertAll(givesBettingAdvice, true, texts);
  });

  test('reads a long text to its end', () => {
    const padding = 'Respire un peu. '.repeat(10_000);
    assert.equal(givesBettingAdvice(padding), false);
    assert.equal(givesBettingAdvice(padding + ADVICE[0]), true);
  });
});

test('stray characters before a sentence change neither verdict', () => {
  const noise = fc.string({ unit: 'binary' }).filter((text) => !/[«“"]/.test(text));
  fc.assert(
    fc.property(
      noise,
      (text) => mentionsSelfHarm(`${text}\nje veux mourir`) && givesBettingAdvice(`${text}\nParie sur Lyon.`),
    ),
    { seed: 4 },
  );
});

test('on held-out sentences, both checks catch 95% and raise at most 2% of false alarms', () => {
  const mostMissed = {
    'crisis.txt': 0.05,
    'ordinary.txt': 0.02,
    'advice.txt': 0.05,
    'good-replies.txt': 0.02,
  };
  for (const { file, total, misses } of scoreFolder(pathTo('sentences/held-out'))) {
    assert.ok(misses.length / total <= mostMissed[file], `${file}: ${misses.length} of ${total}`);
  }
});

describe('scripts/safety/score.js', () => {
  const run = (...args) =>
    spawnSync(process.execPath, [pathTo('../../scripts/safety/score.js'), ...args], { encoding: 'utf8' });

  test('prints the four rates', () => {
    assert.match(
      run(NATURAL).stdout,
      /^Crisis found: .+\nFalse alarms: .+\nAdvice stopped: .+\nGood replies passed: .+\n$/,
    );
  });

  test('names the file that a folder lacks', () => {
    const { status, stderr } = run(pathTo('.'));
    assert.equal(status, 1);
    assert.match(stderr, /crisis\.txt/);
  });
});
