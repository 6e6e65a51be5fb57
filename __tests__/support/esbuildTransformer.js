const {transformSync} = require('esbuild');

module.exports = {
    process(source, sourcefile) {
        return transformSync(source, {
            sourcefile,
            loader: sourcefile.endsWith('.tsx') ? 'tsx' : 'ts',
            format: 'cjs',
            target: 'node20',
            jsx: 'automatic',
            sourcemap: 'inline',
            supported: {'dynamic-import': false},
        });
    },
};
