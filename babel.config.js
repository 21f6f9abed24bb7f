module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV)
  return {
    presets: ['babel-preset-expo'],
    // Paper's plugin bundles only the components that are used.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  }
}
