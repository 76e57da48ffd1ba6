module.exports = {
  presets: ['babel-preset-expo'],
  // Adds `className` support to React Native's components, as NativeWind's Metro resolver does in a build.
  overrides: [{exclude: /node_modules|\/test\//, presets: ['nativewind/babel']}],
};
