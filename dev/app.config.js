const { expo } = require('../app.json');

module.exports = {
  name: 'Plenum preview',
  slug: 'plenum-preview',
  version: expo.version,
  platforms: ['web'],
  web: { favicon: '../assets/icon.png' },
};
