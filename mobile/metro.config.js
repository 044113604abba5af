const { getDefaultConfig } = require('expo/metro-config');

// These settings are compiled into the code. Metro's cache would otherwise keep their old values.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));

module.exports = { ...getDefaultConfig(__dirname), cacheVersion: JSON.stringify(settings.sort()) };
