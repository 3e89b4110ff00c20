module.exports = require('@fanari/mobile/tailwind.config');
