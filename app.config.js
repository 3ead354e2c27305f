/** The static web build uses relative addresses, so it runs from any folder of any server. */
module.exports = ({ config }) =>
  process.env.STATIC_WEB_BUILD ? { ...config, experiments: { ...config.experiments, baseUrl: '.' } } : config;
