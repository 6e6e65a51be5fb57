import {userInfo} from 'node:os';
import {Command, CommanderError, Option} from 'commander';
import type {ServerContext} from '../functions/src/core/context';
import {AppError} from '../src/entities/errors';
import {addApplicantCommands} from './commands/applicants';
import {addAuditCommand} from './commands/audit';
import {addCancelCommands} from './commands/cancel';
import {addCertificationCommands} from './commands/certifications';
import type {RunOperation} from './commands/common';
import {addMemberCommands} from './commands/members';
import {addModerationCommands} from './commands/moderation';
import {addPaymentCommands} from './commands/payments';
import {addQueuesCommand} from './commands/queues';
import {escapeForTerminal, formatJson, formatText} from './output';

const EXIT_CODES = {success: 0, failure: 1, usageError: 2};

const COMMAND_GROUPS = [
    addQueuesCommand,
    addApplicantCommands,
    addCertificationCommands,
    addModerationCommands,
    addMemberCommands,
    addCancelCommands,
    addPaymentCommands,
    addAuditCommand,
];

export interface BackOfficeEnvironment {
    createContext(projectId: string): ServerContext;
    writeOutput(text: string): unknown;
    writeError(text: string): unknown;
}

interface GlobalOptions {
    project?: string;
    operator: string;
    json?: boolean;
}

function createProgram({createContext, writeOutput, writeError}: BackOfficeEnvironment): Command {
    const program: Command = new Command('npm run admin --')
        .description('The Tableleaf back office. Times are Eastern.')
        .addOption(new Option('--project <id>', 'the Firebase project').env('GCLOUD_PROJECT'))
        .addOption(
            new Option('--operator <name>', 'who the audit log names')
                .env('TABLELEAF_OPERATOR')
                .default(userInfo().username, 'your login name'),
        )
        .option('--json', 'print one line of JSON instead of a table')
        .configureHelp({showGlobalOptions: true})
        .configureOutput({writeOut: writeOutput, writeErr: writeError})
        .exitOverride();

    const runOperation: RunOperation = async operation => {
        const {project, operator, json} = program.opts<GlobalOptions>();
        if (!project) {
            program.error("error: required option '--project <id>' not specified");
        }
        const output = await operation({...createContext(project), operator});
        writeOutput(`${json ? formatJson(output) : formatText(output)}\n`);
    };
    COMMAND_GROUPS.forEach(addCommands => addCommands(program, runOperation));
    return program;
}

/** Runs one command line and returns its exit code. Errors go to `writeError`, as JSON if `--json` is set. */
export async function runBackOffice(args: string[], environment: BackOfficeEnvironment): Promise<number> {
    const program = createProgram(environment);
    try {
        await program.parseAsync(args, {from: 'user'});
        return EXIT_CODES.success;
    } catch (error) {
        if (error instanceof CommanderError) {
            // Commander has already printed the help or the error.
            return error.exitCode === 0 ? EXIT_CODES.success : EXIT_CODES.usageError;
        }
        const code = error instanceof AppError ? error.code : 'internal';
        const message = error instanceof Error ? error.message : String(error);
        const text = program.opts<GlobalOptions>().json
            ? formatJson({error: code, message})
            : `error: ${escapeForTerminal(message)}`;
        environment.writeError(`${text}\n`);
        return EXIT_CODES.failure;
    }
}
