const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, with the debug id by which Sentry matches a bundle to its source map.
const config = getSentryExpoConfig(__dirname, { enableSourceContextInDevelopment: false });
// Metro does not need to watch the Python environment or the server's media.
config.resolver.blockList.push(/server[\\/](\.venv|\.mypy_cache|var)[\\/]/);

module.exports = config;
