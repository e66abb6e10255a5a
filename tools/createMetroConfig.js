const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** The Metro configuration that the production and development projects share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  // Checkouts share one cache directory, and a compiled DOM component holds its absolute path.
  config.cacheVersion = REPOSITORY_ROOT;
  config.resolver.assetExts.push('woff2', 'bin');
  // Inline requires evaluate a module on first use, which shortens start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
