const { createProxyMiddleware } = require('http-proxy-middleware');

const backendDefaults = require('../server/src/defaults.json');
const { createMetroConfig } = require('../tools/createMetroConfig');

const forwardToBackend = createProxyMiddleware({
  pathFilter: '/v1/',
  target: `http://${backendDefaults.host}:${process.env.PORT || backendDefaults.port}`,
});

const config = createMetroConfig(__dirname);
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  forwardToBackend(request, response, () => metroMiddleware(request, response, next));

module.exports = config;
