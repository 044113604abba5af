const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

// The default of 6 MB holds about 12,000 plots. This is a ceiling, and reserves nothing.
const STORE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' };

const withLargeStore = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== STORE_SIZE.key), STORE_SIZE];
    return mod;
  });

// Android cannot allow plain HTTP for a range of addresses, so the sign-in form does the limiting.
const withLocalHttp = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'true';
    return mod;
  });

module.exports = (config) => withLocalHttp(withLargeStore(config));
