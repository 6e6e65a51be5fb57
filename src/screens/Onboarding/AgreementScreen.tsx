import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {AGREEMENT_TITLES, AGREEMENT_VERSIONS, type AgreementKind} from '../../entities/agreement';
import {AGREEMENT_TEXTS} from '../../entities/agreementTexts';

export function AgreementScreen({kind}: {kind: AgreementKind}): ReactElement {
    const {summary, sections} = AGREEMENT_TEXTS[kind];
    return (
        <Screen>
            <Column gap={6}>
                <Text variant="overline" color="primary">{`Version ${AGREEMENT_VERSIONS[kind]}`}</Text>
                <Text variant="display" role="heading">
                    {AGREEMENT_TITLES[kind]}
                </Text>
                <Text color="onSurfaceVariant">{summary}</Text>
            </Column>
            {sections.map(({heading, body}, index) => (
                <Section key={heading} variant="title" title={`${index + 1}. ${heading}`}>
                    <Text selectable>{body}</Text>
                </Section>
            ))}
        </Screen>
    );
}
