const { createRunOncePlugin } = require('expo/config-plugins');

// Prebuild applies expo-dev-client's plugin whenever the package resolves, and the dev workspace
// hoists it. Marking it as applied keeps its URL scheme and local-network permission out of a release.
module.exports = createRunOncePlugin((config) => config, 'expo-dev-client');
