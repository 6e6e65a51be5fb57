import {createContext} from './createContext';
import {runBackOffice} from './runBackOffice';

void runBackOffice(process.argv.slice(2), {
    createContext,
    writeOutput: text => process.stdout.write(text),
    writeError: text => process.stderr.write(text),
}).then(exitCode => {
    process.exitCode = exitCode;
});
