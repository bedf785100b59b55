import account from './account.json';
import articles from './articles.json';
import coach from './coach.json';
import common from './common.json';
import dates from './dates.json';
import errors from './errors.json';
import fields from './fields.json';
import help from './help.json';
import matches from './matches.json';
import programme from './programme.json';
import report from './report.json';
import sos from './sos.json';
import subscription from './subscription.json';
import takeaways from './takeaways.json';
import terms from './terms.json';
import tracking from './tracking.json';
import weekPlan from './weekPlan.json';

export const fr = {
  account,
  articles,
  coach,
  common,
  dates,
  errors,
  fields,
  help,
  matches,
  programme,
  report,
  sos,
  subscription,
  takeaways,
  terms,
  tracking,
  weekPlan,
};
