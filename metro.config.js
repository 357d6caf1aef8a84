const { getDefaultConfig } = require('expo/metro-config');

const { buildPdfViewerPage } = require('./scripts/buildPdfViewerPage');

buildPdfViewerPage();

const config = getDefaultConfig(__dirname);

// The Python environment holds thousands of files that Metro would otherwise crawl and watch.
config.resolver.blockList = [...config.resolver.blockList, /[\\/]server[\\/]\.(venv|dev|mypy_cache)[\\/]/];

module.exports = config;
