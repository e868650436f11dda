import app from '../app.json';

const { name, slug, version, orientation, userInterfaceStyle } = app.expo;

export default {
  ...{ name, slug, version, orientation, userInterfaceStyle },
  platforms: ['android', 'ios', 'web'],
};
