// Compiles JSX through NativeWind, so that `className` works on phones.
module.exports = (api) => {
  api.cache(true);
  return { presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'] };
};
