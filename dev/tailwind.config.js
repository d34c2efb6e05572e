// The Tailwind CLI reads its configuration from the working directory.
module.exports = require('../tailwind.config');
