const path = require('node:path');
const { paths } = require('./tsconfig.json').compilerOptions;

/** The path aliases of tsconfig.json, for the tools that do not read it: `@core` → its folder. */
module.exports = Object.fromEntries(
  Object.entries(paths).map(([alias, [folder]]) => [
    path.posix.dirname(alias),
    path.join(__dirname, path.dirname(folder)),
  ]),
);
