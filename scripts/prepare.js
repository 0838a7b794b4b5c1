// npm runs this when it packs the project or installs it from git, and the package then needs the
// web app. It also runs it after an install inside the checkout, which does not.
import { script } from './support/commands.js';
import { installIfStale } from './support/install.js';
import { buildWebIfStale } from './support/webBuild.js';

// npm sets this when it fetches or packs a package, and not for the project's own install.
if (process.env.npm_package_resolved) {
  await script(async () => {
    await installIfStale();
    await buildWebIfStale();
  });
}
