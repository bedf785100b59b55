import assert from 'node:assert/strict';
import { test } from 'node:test';
import { memoryStorage, openDevice } from '../support/device.js';
import { june, lapseOn, profileWith, urgeAt } from '../support/records.js';

// As format 1 wrote it. Never edit this: a later format adds its own, and must still open this one whole.
const FORMAT_1 = {
  'u/format': '1',
  'u/records/profile/all':
    '{"fields":["goal","quitStart","weeklySpend","weeklyLimit","currency","country","reasons","savingsGoal","createdAt"],"rows":[["me",0,0,"stop","2026-06-01",70,null,"EUR","FR",["Dormir"],null,null]]}',
  'u/records/dayLog/2026-06-01':
    '{"fields":["date","held","amountBet","mood","note"],"rows":[["2026-06-08",1780900000000,1,"2026-06-08",false,12.5,4,""],["2026-06-09",1780900000001,0]]}',
  'u/records/urge/2026-06-08':
    '{"fields":["at","intensity","trigger","outcome","note","lastNight"],"rows":[["00000000-0000-4000-8000-000000000001",1780900000000,0,"2026-06-09T01:00:00+02:00",5,"match","bet","",true]]}',
  'u/chat/2026-06-08':
    '[{"id":"m1","role":"user","topic":"urge","text":"Salut","at":"2026-06-08T18:00:00.000Z"}]',
  'u/values/dailyReminderTime': '"21:00"',
};

const open = (contents) => openDevice({ user: { userId: 'u' }, storage: memoryStorage(contents) });

test('a store in format 1 opens whole', async () => {
  const device = await open(FORMAT_1);
  assert.deepEqual(device.records.read('profile', 'me'), profileWith({ reasons: ['Dormir'] }));
  assert.deepEqual(device.contents('dayLog'), { [june(8)]: lapseOn(june(8), 12.5) });
  assert.deepEqual(
    device.entries('urge', june(8), june(8))[0].data,
    urgeAt('2026-06-09T01:00:00+02:00', { outcome: 'bet', lastNight: true }),
  );
  assert.deepEqual(
    device.records.state.getState().waiting.map(({ id }) => id),
    [june(8)],
  );
  assert.equal((await device.chat.load())[0].text, 'Salut');
  assert.equal(device.values.get('dailyReminderTime'), '21:00');
});

test('a store from a later release is refused, not overwritten', () =>
  assert.rejects(open({ ...FORMAT_1, 'u/format': '99' }), { code: 'newer_format' }));
