import axios from 'axios';
import { dayOf, localMoment } from '#rules/days.js';
import { LIMITS } from '#rules/vocabulary.js';
import { readRecords } from '../server/sync/records.js';
import { seedSampleFixtures } from './sampleFixtures.js';
import { sampleHistory } from './sampleHistory.js';
import { PRODUCTS } from './storeEvents.js';

const PASSWORD = 'tiensbon-dev';
const SAMPLE_USERS = [
  { email: 'libre@example.org', pro: false, story: 'two weeks of entries', days: 14, urges: 19 },
  { email: 'pro@example.org', pro: true, story: 'four months of history', days: 122, urges: 170 },
];

const alsoAccept = (refusal) => ({ validateStatus: (status) => status < 300 || status === refusal });

async function signInOrUp(api, mailbox, email) {
  const signIn = await api.post('/auth/signin', { email, password: PASSWORD }, alsoAccept(401));
  if (signIn.status === 200) return signIn.data;
  await api.post('/auth/code', { email });
  const answers = {
    email,
    code: mailbox.lastCode(email),
    password: PASSWORD,
    adult: true,
    storageConsent: true,
  };
  return (await api.post('/auth/password', answers)).data;
}

async function pushChanges(api, changes) {
  let cursor = null;
  for (let start = 0; start < changes.length; start += LIMITS.changesPerSync) {
    const { data } = await api.post('/sync', {
      cursor,
      changes: changes.slice(start, start + LIMITS.changesPerSync),
    });
    if (data.rejected.length > 0) throw new Error(`Sample data refused: ${JSON.stringify(data.rejected[0])}`);
    cursor = data.cursor;
  }
}

/** False where STORE_ADAPTER has taken the local store's place. */
async function subscribe(api) {
  if ((await api.get('/entitlement')).data.pro) return true;
  const { productId } = PRODUCTS.find(({ period }) => period === 'year');
  const { status } = await api.post('/dev/store', { event: 'renew', productId }, alsoAccept(404));
  return status === 200;
}

async function seedUser({ url, db, mailbox }, { email, pro, story, days, urges }) {
  const api = axios.create({ baseURL: url, proxy: false });
  const { token, userId } = await signInOrUp(api, mailbox, email);
  api.defaults.headers.common.Authorization = `Bearer ${token}`;

  const [profile] = await readRecords(db, userId, 'profile');
  const today = dayOf(localMoment(Date.now()));
  if (!profile) await pushChanges(api, sampleHistory({ days, urges, today, seed: email }));
  const isPro = pro && (await subscribe(api));
  await api.post('/auth/signout', {});
  return { email, password: PASSWORD, label: `${isPro ? 'Pro' : 'Free'}, ${story}` };
}

/** Makes the sample fixtures and the test logins. What a login already holds is left as it is. */
export async function seedSampleData(server) {
  await seedSampleFixtures(server.db);
  // With SMTP_URL set, the sign-up codes would leave by real mail.
  if (!server.mailbox) return [];
  return Promise.all(SAMPLE_USERS.map((user) => seedUser(server, user)));
}
