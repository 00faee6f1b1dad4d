import { ROLES_BY_ROUTE as access } from '../route-roles/access';
import { ROLES_BY_ROUTE as dashboards } from '../route-roles/dashboards';
import { ROLES_BY_ROUTE as identity } from '../route-roles/identity';
import { ROLES_BY_ROUTE as intercom } from '../route-roles/intercom';
import { ROLES_BY_ROUTE as messaging } from '../route-roles/messaging';
import { ROLES_BY_ROUTE as occupancy } from '../route-roles/occupancy';
import { ROLES_BY_ROUTE as photos } from '../route-roles/photos';
import { ROLES_BY_ROUTE as residentServices } from '../route-roles/resident-services';

const ROLES_BY_ROUTE = {
  ...access,
  ...dashboards,
  ...identity,
  ...intercom,
  ...messaging,
  ...occupancy,
  ...photos,
  ...residentServices,
};

/** The roles that a community's route must admit, where staff have no unit. */
export function getExpectedRoles({ method, path }): string[] {
  const routeName = `${method.toUpperCase()} ${path.replace('/communities/:communityId', '…')}`;
  const roles = ROLES_BY_ROUTE[routeName];
  if (!roles) throw new Error(`"${routeName}" has no row in test/route-roles/`);
  return roles;
}
