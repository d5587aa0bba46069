/** Extends app.json. Sentry's plugin fails a build that cannot upload, so it needs SENTRY_ORG. */
module.exports = ({ config }) => {
  const { SENTRY_ORG: organization, SENTRY_PROJECT: project, SENTRY_URL: url } = process.env;
  if (!organization) return config;
  if (!project) throw new Error('SENTRY_PROJECT is not set; it is required with SENTRY_ORG');
  const sentryPlugin = ['@sentry/react-native/expo', { organization, project, url }];
  return { ...config, plugins: [...config.plugins, sentryPlugin] };
};
