const clientConfig = require('@thyme-left/client/app.config');

module.exports = {
  ...clientConfig,
  platforms: [...clientConfig.platforms, 'web'],
  web: { output: 'single', favicon: clientConfig.icon },
};
