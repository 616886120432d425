const { getDefaultConfig } = require('expo/metro-config');
const { createProxyMiddleware } = require('http-proxy-middleware');

const config = getDefaultConfig(__dirname);

// Babel inlines the variable, so a cached module is valid for one value only.
config.cacheVersion = `apiUrl=${process.env.EXPO_PUBLIC_API_URL}`;

// Every debug build can reach Metro, so Metro forwards `/api` to the
// development server, which listens on the loopback interface only.
const proxyApiRequest = createProxyMiddleware({
  target: `http://127.0.0.1:${process.env.API_PORT ?? 8000}`,
  pathFilter: '/api/',
  pathRewrite: { '^/api': '' },
});
config.server.enhanceMiddleware = middleware => (request, response, next) =>
  proxyApiRequest(request, response, () => middleware(request, response, next));

module.exports = config;
