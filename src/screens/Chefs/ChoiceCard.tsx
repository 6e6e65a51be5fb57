import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {CoverImage} from '../../components/CoverImage';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {Cover} from '../../entities/cover';

interface ChoiceCardProps {
    title: string;
    description: string;
    /** Rendered side by side at equal widths. */
    covers: Cover[];
    onPress(): void;
}

export function ChoiceCard({title, description, covers, onPress}: ChoiceCardProps): ReactElement {
    return (
        <Card gap={0} onPress={onPress} style={styles.card}>
            <Row align="stretch" style={styles.picture}>
                {covers.map(cover => (
                    <CoverImage key={cover.dish} cover={cover} style={styles.cover} />
                ))}
            </Row>
            <Row gap={12} style={styles.caption}>
                <Column fill gap={2}>
                    <Text variant="heading">{title}</Text>
                    <Text variant="secondary">{description}</Text>
                </Column>
                <Icon name="arrow-right" color="primary" />
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {padding: 0, overflow: 'hidden'},
    picture: {aspectRatio: 2.6},
    cover: {flex: 1},
    caption: {paddingVertical: 14, paddingHorizontal: 16},
});
