// npm runs `prepare` when it packs the project, for a tarball or a git URL, and also after
// `npm ci` in a checkout, where a build would only hold up the tests.
import { execSync } from 'node:child_process';

if (process.env.npm_command !== 'ci') execSync('npm run -s build', { stdio: 'inherit' });
