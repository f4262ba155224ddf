// Android push needs the Firebase project's own google-services.json, which is not in the repository.
module.exports = ({ config }) => ({
  ...config,
  android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
});
