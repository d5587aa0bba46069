const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro does not need to watch the Python environment or the server's media.
config.resolver.blockList.push(/server[\\/](\.venv|\.mypy_cache|var)[\\/]/);

module.exports = config;
