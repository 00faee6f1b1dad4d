const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds the APNs entitlement, which a free Apple account cannot sign.
 * The app shows only local notifications. Remove this plugin when a PushGateway sends through APNs.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
