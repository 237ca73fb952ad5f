// Adds to app.json what differs from one build to the next.
module.exports = ({ config }) => {
  // Only a development build needs the network, to load its code from Metro.
  if (process.env.APP_VARIANT === 'release')
    config.android.blockedPermissions.push('android.permission.INTERNET');
  if (process.env.SITE_BASE_PATH) config.experiments.baseUrl = process.env.SITE_BASE_PATH;
  return config;
};
