import { accountsRoutes } from './accountsRoutes';
import { agreementsRoutes } from './agreementsRoutes';
import { complianceRoutes } from './complianceRoutes';
import { dashboardRoutes } from './dashboardRoutes';
import { documentsRoutes } from './documentsRoutes';
import { evidenceRoutes } from './evidenceRoutes';
import { filesRoutes } from './filesRoutes';
import { helpRoutes } from './helpRoutes';
import { importsRoutes } from './importsRoutes';
import { inspectionsRoutes } from './inspectionsRoutes';
import { maintenanceRoutes } from './maintenanceRoutes';
import { marketplaceRoutes } from './marketplaceRoutes';
import { messagingRoutes } from './messagingRoutes';
import { notificationsRoutes } from './notificationsRoutes';
import { offlineRoutes } from './offlineRoutes';
import { privacyRoutes } from './privacyRoutes';
import { propertiesRoutes } from './propertiesRoutes';
import { referencingRoutes } from './referencingRoutes';
import { rentNoticesRoutes } from './rentNoticesRoutes';
import { tenanciesRoutes } from './tenanciesRoutes';

/**
 * The screens that open above the tabs.
 *
 * @type {{name: string, component: Function, roles: string[], path?: string, options?: object}[]}
 */
export const routes = [
  ...accountsRoutes,
  ...agreementsRoutes,
  ...complianceRoutes,
  ...dashboardRoutes,
  ...documentsRoutes,
  ...evidenceRoutes,
  ...filesRoutes,
  ...helpRoutes,
  ...importsRoutes,
  ...inspectionsRoutes,
  ...maintenanceRoutes,
  ...marketplaceRoutes,
  ...messagingRoutes,
  ...notificationsRoutes,
  ...offlineRoutes,
  ...privacyRoutes,
  ...propertiesRoutes,
  ...referencingRoutes,
  ...rentNoticesRoutes,
  ...tenanciesRoutes,
];
