import {pathToFileURL} from 'node:url';
import {CLI, buildWhatIsStale} from './dist.mjs';
import {installPackages} from './install.mjs';

await installPackages();
await buildWhatIsStale();

// In this process, so that a signal to `npm start` reaches the server.
process.argv.splice(1, 1, CLI, 'local');
await import(pathToFileURL(CLI).href);
