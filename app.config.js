// Adds to app.json. Only a development build needs the network, to load its code from Metro.
module.exports = ({ config }) => {
  if (process.env.APP_VARIANT !== 'release') return config;
  const blockedPermissions = [...config.android.blockedPermissions, 'android.permission.INTERNET'];
  return { ...config, android: { ...config.android, blockedPermissions } };
};
