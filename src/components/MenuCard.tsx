import {Fragment, type ReactElement} from 'react';
import {View} from 'react-native';
import {ALLERGEN_LABELS, type Allergen} from '../entities/allergies';
import type {Dish, MenuContent} from '../entities/menu';
import {createStylesHook} from '../styles/theme';
import {Card} from './Card';
import {Column, Row} from './Stack';
import {Tag} from './Tag';
import {Text} from './Text';

interface MenuCardProps {
    menu: MenuContent;
    /** The reader's allergens; a dish tagged with one is marked. */
    allergens?: Allergen[];
}

function DishEntry({dish, allergens}: {dish: Dish; allergens: Allergen[]}): ReactElement {
    return (
        <Column align="center" gap={2}>
            <Text variant="dish" align="center">
                {dish.name}
            </Text>
            {dish.notes ? (
                <Text variant="secondary" align="center">
                    {dish.notes}
                </Text>
            ) : null}
            {dish.allergens.length > 0 && (
                <Row wrap gap={6} justify="center" style={TAGS_STYLE}>
                    {dish.allergens.map(allergen =>
                        allergens.includes(allergen) ? (
                            <Tag
                                key={allergen}
                                tone="error"
                                icon="alert-circle"
                                label={`${ALLERGEN_LABELS[allergen]} · on your allergy list`}
                            />
                        ) : (
                            <Tag key={allergen} tone="warning" label={ALLERGEN_LABELS[allergen]} />
                        ),
                    )}
                </Row>
            )}
        </Column>
    );
}

/** A menu dish by dish, set like a printed card. */
export function MenuCard({menu, allergens = []}: MenuCardProps): ReactElement {
    const styles = useStyles();
    const courses = menu.courses.filter(course => course.dishes.length > 0);
    return (
        <Card gap={14} style={styles.card}>
            {courses.map((course, index) => (
                <Fragment key={course.id}>
                    {index > 0 && <View style={styles.rule} />}
                    <Column gap={4}>
                        <Text variant="overline" align="center">
                            {course.name}
                        </Text>
                        <Column gap={14}>
                            {course.dishes.map(dish => (
                                <DishEntry key={dish.id} dish={dish} allergens={allergens} />
                            ))}
                        </Column>
                    </Column>
                </Fragment>
            ))}
        </Card>
    );
}

const TAGS_STYLE = {marginTop: 6, alignSelf: 'stretch'} as const;

const useStyles = createStylesHook(colors => ({
    card: {paddingVertical: 22},
    rule: {width: 68, height: 1, alignSelf: 'center', backgroundColor: colors.outlineVariant},
}));
