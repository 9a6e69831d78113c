module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    // Metro handles `import()` itself, and Jest does not.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
