import {buildWhatIsStale} from './dist.mjs';

await buildWhatIsStale();
