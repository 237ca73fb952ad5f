// Metro needs no Babel config; Jest does.
module.exports = { presets: ['babel-preset-expo'] };
