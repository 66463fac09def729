const { execSync } = require('node:child_process');

module.exports = function buildServer() {
  execSync('npx rolldown -c acceptance/server/rolldown.config.ts');
};
