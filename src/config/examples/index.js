// The templates that New template offers. An item has an id only if another item refers to it.
import accidentReport from './accidentReport.json';
import allergenTest from './allergenTest.json';
import dailyCashUp from './dailyCashUp.json';
import forkliftCheck from './forkliftCheck.json';
import fridgeLog from './fridgeLog.json';
import guestFeedback from './guestFeedback.json';
import openingChecks from './openingChecks.json';
import siteAudit from './siteAudit.json';

export const EXAMPLES = {
  openingChecks,
  fridgeLog,
  dailyCashUp,
  forkliftCheck,
  siteAudit,
  allergenTest,
  accidentReport,
  guestFeedback,
};
