module.exports = require('../../mobile/postcss.config');
