const rootConfig = require('../app.json');

/** Returns the root's configuration with its asset and plugin paths prefixed by `pathToRoot`. */
function createAppConfig(pathToRoot) {
  return JSON.parse(JSON.stringify(rootConfig), (_key, value) =>
    typeof value === 'string' ? value.replace(/^\.\//, pathToRoot) : value,
  );
}

module.exports = { createAppConfig };
