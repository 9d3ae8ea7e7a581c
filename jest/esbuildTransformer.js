const { transformSync } = require('esbuild')

/** Compiles the Node test projects with the compiler that builds the functions bundle. */
module.exports = {
  process(source, sourcefile) {
    return transformSync(source, { loader: 'ts', format: 'cjs', sourcemap: true, sourcefile })
  }
}
