const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Names the CloudKit environment, without which Xcode refuses to export an ad hoc build. It cannot
 * be in `ios.entitlements`, from which expo-document-picker's plugin removes it.
 */
function withICloudEnvironment(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    entitlementsConfig.modResults["com.apple.developer.icloud-container-environment"] =
      process.env.ICLOUD_CONTAINER_ENVIRONMENT ?? "Development";
    return entitlementsConfig;
  });
}

module.exports = withICloudEnvironment;
