const { name, slug, scheme, version } = require('../app.json').expo;

// Native binaries are built from the root; this project only serves their JavaScript.
module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms: ['ios', 'android', 'web'],
};
