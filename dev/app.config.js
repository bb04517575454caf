const { expo } = require('../app.json');

// This project only serves JavaScript, and its paths resolve against dev/. A development build is
// made from the root project, with its plugins, and can load either entry point.
module.exports = {
  ...expo,
  icon: '../assets/icon.png',
  android: { package: expo.android.package },
  platforms: ['ios', 'android', 'web'],
  plugins: [],
};
