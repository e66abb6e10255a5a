const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration that the production and development projects share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.resolver.assetExts.push('woff2', 'bin');
  // Inline requires evaluate a module on first use, which shortens start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
