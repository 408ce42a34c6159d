const {execFileSync} = require('node:child_process');

/** Runs the generator for Metro and Jest, which load their configuration as plain JavaScript. */
module.exports = function generateWorklets() {
  execFileSync(process.execPath, ['--import', 'tsx', 'main.ts'], {
    cwd: __dirname,
    stdio: 'inherit',
  });
};
