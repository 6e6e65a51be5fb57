const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

const generatedDirectories = ['.dev', 'build', 'screenshots', 'functions/lib'];
config.resolver.blockList = [
    ...config.resolver.blockList,
    ...generatedDirectories.map(directory => new RegExp(`^${path.join(__dirname, directory)}/`)),
];

module.exports = config;
