import {setGlobalOptions} from 'firebase-functions/options';
import {createFunctions} from './createFunctions';
import {createProductionDependencies, SECRETS} from './productionDependencies';

setGlobalOptions({secrets: SECRETS, memory: '512MiB'});

module.exports = createFunctions(createProductionDependencies);
