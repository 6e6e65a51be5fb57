import type {ReactElement, ReactNode} from 'react';
import {Column, Row} from './Stack';
import {Text} from './Text';

interface SectionProps {
    title: string;
    description?: string;
    /** Shown at the right of the title. */
    trailing?: ReactNode;
    /** `overline` suits groups of settings rows; `title` suits parts of a form. */
    variant?: 'heading' | 'title' | 'overline';
    children?: ReactNode;
}

export function Section({title, description, trailing, variant = 'heading', children}: SectionProps): ReactElement {
    return (
        <Column gap={variant === 'heading' ? 12 : 8}>
            <Row gap={12}>
                <Column fill gap={2}>
                    <Text variant={variant} role="heading">
                        {title}
                    </Text>
                    {description ? <Text variant="secondary">{description}</Text> : null}
                </Column>
                {trailing}
            </Row>
            {children}
        </Column>
    );
}
