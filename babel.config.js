module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS modules and cannot evaluate import() itself.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
