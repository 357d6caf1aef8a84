import { accountsTaskKinds } from './accountsTaskKinds';
import { agreementsTaskKinds } from './agreementsTaskKinds';
import { complianceTaskKinds } from './complianceTaskKinds';
import { inspectionsTaskKinds } from './inspectionsTaskKinds';
import { maintenanceTaskKinds } from './maintenanceTaskKinds';
import { marketplaceTaskKinds } from './marketplaceTaskKinds';
import { propertiesTaskKinds } from './propertiesTaskKinds';
import { referencingTaskKinds } from './referencingTaskKinds';
import { rentNoticesTaskKinds } from './rentNoticesTaskKinds';
import { tenanciesTaskKinds } from './tenanciesTaskKinds';

/**
 * The wording and destination of each `task.kind`. `dateLabel` precedes the date, which is hidden without one.
 * `badgeLabel` replaces the priority's word.
 *
 * @type {Record<string, {icon: string, title: string | Function, getPath: Function, dateLabel?: string, badgeLabel?: string}>}
 */
export const TASK_KINDS = {
  ...accountsTaskKinds,
  ...agreementsTaskKinds,
  ...complianceTaskKinds,
  ...inspectionsTaskKinds,
  ...maintenanceTaskKinds,
  ...marketplaceTaskKinds,
  ...propertiesTaskKinds,
  ...referencingTaskKinds,
  ...rentNoticesTaskKinds,
  ...tenanciesTaskKinds,
};
