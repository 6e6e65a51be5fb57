import type {Command} from 'commander';
import type {Query} from 'firebase-admin/firestore';
import {getDocument, listDocuments, requireDocument} from '../../functions/src/core/collection';
import {getUsers} from '../../functions/src/core/collections';
import {recordAction, type OperatorContext} from '../../functions/src/membership/backOffice/auditLog';
import {reinstateMember, suspendMember} from '../../functions/src/membership/backOffice/members';
import {getVerifications} from '../../functions/src/membership/collections';
import {listCommitments} from '../../functions/src/membership/listCommitments';
import {CERTIFICATION_LABELS, getValidCertificationTypes} from '../../src/entities/certification';
import {normalizeIdentifier} from '../../src/entities/identifier';
import type {User} from '../../src/entities/user';
import {createLimitOption, createReasonOption, parseId, type LimitOption, type ReasonOption} from '../options';
import type {Row} from '../output';
import type {RunOperation} from './common';

/** Sorts after every character that a name can continue with. */
const LAST_CHARACTER = '\u{10ffff}';

function createSearchQuery(context: OperatorContext, text: string): Query<User> {
    const identifier = normalizeIdentifier(text);
    return identifier
        ? getUsers(context).where(identifier.kind, '==', identifier.value)
        : getUsers(context).orderBy('name').startAt(text).endAt(`${text}${LAST_CHARACTER}`);
}

async function findMembers(context: OperatorContext, text: string, limit: number): Promise<Row[]> {
    const users = await listDocuments(createSearchQuery(context, text).limit(limit));
    return users.map(({id, name, membership, roles, createdAt}) => ({
        userId: id,
        name,
        membership,
        roles: roles.join(', '),
        createdAt,
    }));
}

async function showMember(context: OperatorContext, userId: string): Promise<Row> {
    const {name, phone, email, state, zip, membership, roles, certifications, createdAt} = await requireDocument(
        getUsers(context).doc(userId),
    );
    const verification = await getDocument(getVerifications(context).doc(userId));
    await recordAction(context, {action: 'member.view', subjectId: userId, userId, reason: null});
    const validTypes = getValidCertificationTypes(certifications, context.clock.now());
    return {
        userId,
        name,
        phone,
        email,
        state,
        zip,
        membership,
        roles: roles.join(', '),
        agreementsSignedAt: verification?.agreementsSignedAt ?? null,
        idStatus: verification?.idStatus ?? null,
        backgroundStatus: verification?.backgroundStatus ?? null,
        certifications: validTypes.map(type => CERTIFICATION_LABELS[type]).join(', '),
        createdAt,
    };
}

export function addMemberCommands(program: Command, run: RunOperation): void {
    const members = program.command('members').description('look up, suspend and reinstate members');
    members
        .command('find')
        .description('find members by phone, by email, or by the case-sensitive start of their name')
        .argument('<text>', 'what to search for')
        .addOption(createLimitOption())
        .action((text: string, {limit}: LimitOption) => run(context => findMembers(context, text, limit)));
    members
        .command('show')
        .description('print a member’s contact details and standing')
        .argument('<userId>', 'the member', parseId)
        .action((userId: string) => run(context => showMember(context, userId)));
    members
        .command('commitments')
        .description('list a member’s open tickets, dinners, subscriptions and charges')
        .argument('<userId>', 'the member', parseId)
        .action((userId: string) =>
            run(async context => {
                await requireDocument(getUsers(context).doc(userId));
                return listCommitments(context, userId);
            }),
        );
    members
        .command('suspend')
        .description('end a member’s access at once; their commitments stay until you cancel them')
        .argument('<userId>', 'the member', parseId)
        .addOption(createReasonOption('staff'))
        .action((userId: string, {reason}: ReasonOption) =>
            run(async context => {
                await suspendMember(context, userId, reason);
                return {
                    userId,
                    membership: 'suspended',
                    commitmentCount: (await listCommitments(context, userId)).length,
                };
            }),
        );
    members
        .command('reinstate')
        .description('lift a suspension')
        .argument('<userId>', 'the member', parseId)
        .addOption(createReasonOption('staff'))
        .action((userId: string, {reason}: ReasonOption) =>
            run(async context => {
                await reinstateMember(context, userId, reason);
                return {userId, membership: 'active'};
            }),
        );
}
