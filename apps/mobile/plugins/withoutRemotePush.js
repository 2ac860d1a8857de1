const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications asks for Apple's push service, which notifications scheduled on the phone do not use.
// Plugins edit a file in reverse order, so this one is listed before it.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
