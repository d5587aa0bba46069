/** Extends app.json. Sentry's plugin fails a build that cannot upload, so it needs SENTRY_ORG. */
module.exports = ({ config }) => {
  const organization = process.env.SENTRY_ORG;
  const project = process.env.SENTRY_PROJECT;
  const url = process.env.SENTRY_URL;
  if (!organization) return config;
  if (!project) throw new Error('SENTRY_PROJECT is not set; it is required with SENTRY_ORG');
  const sentryPlugin = ['@sentry/react-native/expo', { organization, project, url }];
  return { ...config, plugins: [...config.plugins, sentryPlugin] };
};
