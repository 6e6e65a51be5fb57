import type {Command} from 'commander';
import {
    cancelMealPrep,
    cancelPrivateDinner,
    cancelPublicDinner,
} from '../../functions/src/membership/backOffice/cancellations';
import {createReasonOption, parseId, type ReasonOption} from '../options';
import type {RunOperation} from './common';

const CANCELLATIONS = [
    {name: 'public-dinner', description: 'cancel a chef’s dinner and refund every ticket', cancel: cancelPublicDinner},
    {
        name: 'private-dinner',
        description: 'close a request or booking and refund everyone',
        cancel: cancelPrivateDinner,
    },
    {name: 'subscription', description: 'end meal prep now and refund unfulfilled orders', cancel: cancelMealPrep},
];

export function addCancelCommands(program: Command, run: RunOperation): void {
    const group = program.command('cancel').description('cancel on the chef’s behalf, as after a suspension');
    for (const {name, description, cancel} of CANCELLATIONS) {
        group
            .command(name)
            .description(description)
            .argument('<id>', 'the id that "members commitments" lists', parseId)
            .addOption(createReasonOption('staff'))
            .action((id: string, {reason}: ReasonOption) =>
                run(async context => {
                    await cancel(context, id, reason);
                    return {id, status: 'cancelled'};
                }),
            );
    }
}
