const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { buildPdfViewerPage } = require('../scripts/buildPdfViewerPage');

buildPdfViewerPage();

const config = getDefaultConfig(__dirname);

config.watchFolders = ['frontend', 'node_modules'].map((name) => path.join(__dirname, '..', name));

module.exports = config;
