import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Card, DividedList} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {IconButton} from '../../../components/IconButton';
import {ActionSheet} from '../../../components/OptionSheet';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {MAX_DISH_COUNT, type Course, type Dish} from '../../../entities/menu';
import {
    moveCourse,
    moveDish,
    removeCourse,
    removeDish,
    setCourse,
    setDish,
    type MenuDraft,
} from '../../../entities/menuDraft';
import {useClient} from '../../../hooks/useClient';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useNavigation} from '../../../hooks/useNavigation';
import type {StoredDraft} from '../../../hooks/useStoredDraft';
import {createId} from '../../../services/client';
import {formatCount} from '../../../utils/formatText';
import {CourseNameSheet} from './CourseNameSheet';
import {DishName, DishRow} from './DishRow';
import {ReorderButtons} from './ReorderButtons';

interface CourseProps {
    draft: StoredDraft<MenuDraft>;
    course: Course;
}

function CourseOptions({draft, course}: CourseProps): ReactElement {
    const actionSheet = useDisclosure();
    const nameSheet = useDisclosure();
    const removalSheet = useDisclosure();
    const confirmRemoval = (): void => draft.change(menu => removeCourse(menu, course.id));
    return (
        <>
            <IconButton icon="dots-horizontal" label={`Options for ${course.name}`} onPress={actionSheet.open} />
            <ActionSheet
                title={course.name}
                isOpen={actionSheet.isOpen}
                onClose={actionSheet.close}
                actions={[
                    {label: 'Rename course', icon: 'pencil-outline', onPress: nameSheet.open},
                    {
                        label: 'Remove course',
                        icon: 'trash-can-outline',
                        isDestructive: true,
                        onPress: course.dishes.length > 0 ? removalSheet.open : confirmRemoval,
                    },
                ]}
            />
            {nameSheet.isOpen && (
                <CourseNameSheet
                    initialName={course.name}
                    onClose={nameSheet.close}
                    onSubmit={name => draft.change(menu => setCourse(menu, {...course, name}))}
                />
            )}
            <ConfirmSheet
                title={`Remove ${course.name}?`}
                message={`This also removes ${formatCount(course.dishes.length, 'dish', 'dishes')} from the menu.`}
                isOpen={removalSheet.isOpen}
                onClose={removalSheet.close}
                isDestructive
                confirmLabel="Remove course"
                onConfirm={confirmRemoval}
            />
        </>
    );
}

function CourseName({name}: {name: string}): ReactElement {
    return (
        <Column fill>
            <Text variant="overline" color="primary" role="heading">
                {name}
            </Text>
        </Column>
    );
}

export function CourseCard({draft, course}: CourseProps): ReactElement {
    const client = useClient();
    const navigation = useNavigation();
    const {lines, baseServings} = draft.value;

    function openDish(dish: Dish): void {
        navigation.open('Work/Dish', {
            courseName: course.name,
            baseServings,
            initialValue: {dish, lines: lines[dish.id] ?? []},
            onChange: value => draft.change(menu => setDish(menu, course.id, value)),
            onRemove: () => draft.change(menu => removeDish(menu, dish.id)),
        });
    }

    return (
        <Card gap={0} style={styles.card}>
            <Row style={styles.header}>
                <CourseName name={course.name} />
                <CourseOptions draft={draft} course={course} />
            </Row>
            <DividedList>
                {course.dishes.map(dish => (
                    <DishRow key={dish.id} dish={dish} lines={lines[dish.id] ?? []} onPress={() => openDish(dish)} />
                ))}
            </DividedList>
            {course.dishes.length < MAX_DISH_COUNT && (
                <Button
                    isCompact
                    variant="text"
                    icon="plus"
                    label="Add a dish"
                    onPress={() => openDish({id: createId(client), name: '', notes: '', allergens: []})}
                    style={styles.addButton}
                />
            )}
        </Card>
    );
}

export function ReorderableCourseCard({draft, course}: CourseProps): ReactElement {
    const {courses} = draft.value;
    return (
        <Card gap={0} style={styles.card}>
            <DividedList>
                <Row>
                    <CourseName name={course.name} />
                    <ReorderButtons
                        itemName={course.name}
                        canMove={offset => courses[courses.indexOf(course) + offset] !== undefined}
                        onMove={offset => draft.change(menu => moveCourse(menu, course.id, offset))}
                    />
                </Row>
                {course.dishes.map(dish => (
                    <Row key={dish.id} style={styles.reorderableDish}>
                        <Column fill>
                            <DishName name={dish.name} />
                        </Column>
                        <ReorderButtons
                            itemName={dish.name}
                            canMove={offset => moveDish(draft.value, dish.id, offset) !== draft.value}
                            onMove={offset => draft.change(menu => moveDish(menu, dish.id, offset))}
                        />
                    </Row>
                ))}
            </DividedList>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {paddingVertical: 4, paddingRight: 4},
    header: {marginBottom: -8},
    addButton: {alignSelf: 'flex-start', paddingLeft: 0},
    reorderableDish: {paddingVertical: 6},
});
