const { execFileSync } = require('node:child_process');

/** Runs Tailwind once per Jest run. Workers inherit the result through the environment. */
module.exports = function compileStyles() {
  const tailwindCli = require.resolve('tailwindcss/lib/cli.js');
  process.env.COMPILED_CSS = execFileSync(process.execPath, [tailwindCli, '--input', 'src/global.css'], {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    stdio: ['ignore', 'pipe', 'pipe'],
    encoding: 'utf8',
  });
};
