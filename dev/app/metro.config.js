module.exports = require('@fanari/mobile/metro.config');
