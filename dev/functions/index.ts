import fs from 'node:fs';
import path from 'node:path';
import {onRequest} from 'firebase-functions/https';
import {createFunctions} from '../../functions/src/createFunctions';
import {createServerContext, FEATURES} from '../../functions/src/features';
import type {DevCommands} from '../devCommands';
import {approveApplicant, listApplicants} from './applicants';
import {createDevDependencies} from './devDependencies';
import {listInbox} from './inbox';

/** A file, because the emulator restarts its workers on every reload and may run several. */
const CLOCK_OFFSET_PATH = path.join(__dirname, '../clock-offset-ms');

function readClockOffset(): number {
    return fs.existsSync(CLOCK_OFFSET_PATH) ? Number(fs.readFileSync(CLOCK_OFFSET_PATH, 'utf8')) : 0;
}

const dependencies = createDevDependencies(Number(process.env.PORT_OFFSET), {
    now: () => Date.now() + readClockOffset(),
});
const context = createServerContext(dependencies);

/** The emulator has no scheduler, so the development scripts call this on an interval. */
async function runJobs(): Promise<number> {
    for (const [name, job] of Object.entries(FEATURES.jobs)) {
        await job.run(context).catch(error => console.error(`Job name=${name} failed`, error));
    }
    return context.clock.now();
}

const commands: DevCommands = {
    runJobs,
    advanceClock({durationMs}) {
        fs.writeFileSync(CLOCK_OFFSET_PATH, String(readClockOffset() + durationMs));
        return runJobs();
    },
    async resetClock() {
        fs.rmSync(CLOCK_OFFSET_PATH, {force: true});
        return context.clock.now();
    },
    getStatus: async () => ({
        now: context.clock.now(),
        inbox: await listInbox(context.firestore),
        applicants: await listApplicants(context),
    }),
    async approveApplicant({userId}) {
        await approveApplicant(context, userId);
        return null;
    },
    async completePaymentSheet({clientSecret, outcome}) {
        await dependencies.paymentGateway.completeSheet(clientSecret, outcome);
        return null;
    },
};

const devControl = onRequest({cors: true}, async (request, response) => {
    try {
        const name = request.path.slice(1) as keyof DevCommands;
        response.json(await commands[name](request.body));
    } catch (error) {
        response.status(500).send(String(error));
    }
});

module.exports = {...createFunctions(() => dependencies), devControl};
