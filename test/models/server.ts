import { runServer } from '../../server/src/run';
import { testSources } from '.';

await runServer(() => testSources);
