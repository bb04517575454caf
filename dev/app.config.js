const { expo } = require('../app.json');

// Paths resolve against dev/. The plugins and the adaptive icon serve native builds, which use the root.
module.exports = {
  ...expo,
  icon: '../assets/icon.png',
  android: { package: expo.android.package },
  platforms: ['ios', 'android', 'web'],
  plugins: [],
};
