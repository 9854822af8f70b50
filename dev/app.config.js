const { version } = require('../package.json');

// Native settings come from the root app.config.ts, through the development build.
module.exports = {
  name: 'Sodiary',
  slug: 'sodiary',
  scheme: 'sodiary',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  web: { output: 'single' },
};
