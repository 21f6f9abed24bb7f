/** Jest loads modules with `require`, and has no `import()` of its own. */
const importByRequire = ({ template }) => ({
  visitor: {
    CallExpression(path, { file }) {
      if (!path.get('callee').isImport()) return
      const loaded = template.expression.ast`require(${path.node.arguments[0]})`
      const namespace = template.expression.ast`${file.addHelper('interopRequireWildcard')}(${loaded})`
      path.replaceWith(template.expression.ast`Promise.resolve().then(() => ${namespace})`)
    },
  },
})

module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV)
  return {
    presets: ['babel-preset-expo'],
    env: {
      // Paper's plugin bundles only the components that are used.
      production: { plugins: ['react-native-paper/babel'] },
      test: { plugins: [importByRequire] },
    },
  }
}
