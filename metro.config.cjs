const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const usesDevEntry = process.env.TIENSBON_ENTRY === 'dev';
const inProject = (...parts) => path.join(__dirname, ...parts);

// Metro's cache does not see the values that it inlines.
config.cacheVersion = `api:${process.env.EXPO_PUBLIC_API_URL}`;

// A module runs when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.resolveRequest = (context, moduleName, platform) => {
  const resolved = context.resolveRequest(context, moduleName, platform);
  if (usesDevEntry) {
    return resolved.filePath === inProject('index.js')
      ? { ...resolved, filePath: inProject('dev', 'index.js') }
      : resolved;
  }
  if (['dev', 'test'].some((folder) => resolved.filePath?.startsWith(inProject(folder, path.sep)))) {
    throw new Error(`${context.originModulePath} brings ${moduleName} into a release bundle`);
  }
  return resolved;
};

module.exports = config;
