const { name, slug, scheme, version, orientation, userInterfaceStyle } =
  require('../app.json').expo;

// Native settings, such as icons and plugins, belong to the build and not to this bundle.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
