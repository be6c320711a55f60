// React Compiler stays off: it memoizes MobX observers, which then show stale values.
module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['@lingui/babel-plugin-lingui-macro'],
};
