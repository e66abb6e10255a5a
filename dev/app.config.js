const rootConfig = require('../app.json');

/** Expo resolves asset and plugin paths from this directory, which is one level below the root. */
function rebasePath(_key, value) {
  return typeof value === 'string' ? value.replace(/^\.\//, '../') : value;
}

module.exports = JSON.parse(JSON.stringify(rootConfig), rebasePath);
