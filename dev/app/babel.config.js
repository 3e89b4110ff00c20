module.exports = require('@fanari/mobile/babel.config');
