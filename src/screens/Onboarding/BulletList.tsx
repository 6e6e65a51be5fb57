import type {ReactElement} from 'react';
import {Icon, type IconName} from '../../components/Icon';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';

export interface Bullet {
    icon: IconName;
    text: string;
}

export function BulletList({bullets}: {bullets: Bullet[]}): ReactElement {
    return (
        <Column gap={12}>
            {bullets.map(({icon, text}) => (
                <Row key={text} gap={12} align="flex-start">
                    <Icon name={icon} color="primary" />
                    <Column fill>
                        <Text>{text}</Text>
                    </Column>
                </Row>
            ))}
        </Column>
    );
}
