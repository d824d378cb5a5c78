// Metro picks the CommonJS build of @hookform/resolvers/zod, whose `require` would add a second
// build of react-hook-form to the bundle.
module.exports = function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport || moduleName === 'react-hook-form';
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
};
