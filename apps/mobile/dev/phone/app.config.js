const { name, slug, scheme, platforms } = require('../../app.json').expo;

// The development build is compiled from the app's own config, and opens links with its scheme.
module.exports = { name, slug, scheme, platforms };
