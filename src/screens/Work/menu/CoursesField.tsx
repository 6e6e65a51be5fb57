import {useState, type ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {Notice} from '../../../components/Notice';
import {Section} from '../../../components/Section';
import {MAX_COURSE_COUNT} from '../../../entities/menu';
import {setCourse, type MenuDraft} from '../../../entities/menuDraft';
import {useClient} from '../../../hooks/useClient';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {StoredDraft} from '../../../hooks/useStoredDraft';
import {createId} from '../../../services/client';
import {CourseCard, ReorderableCourseCard} from './CourseCard';
import {CourseNameSheet} from './CourseNameSheet';

export function CoursesField({draft, error}: {draft: StoredDraft<MenuDraft>; error?: string}): ReactElement {
    const client = useClient();
    const nameSheet = useDisclosure();
    const [isReordering, setIsReordering] = useState(false);
    const {courses} = draft.value;
    const CourseComponent = isReordering ? ReorderableCourseCard : CourseCard;

    function addCourse(name: string): void {
        const course = {id: createId(client), name, dishes: []};
        draft.change(menu => setCourse(menu, course));
    }

    const reorderToggle = courses.length > 0 && (
        <Chip
            label={isReordering ? 'Done' : 'Reorder'}
            icon={isReordering ? 'check' : 'swap-vertical'}
            isSelected={isReordering}
            onPress={() => setIsReordering(!isReordering)}
        />
    );
    return (
        <Section title="Courses" trailing={reorderToggle}>
            <Notice tone="error" message={error} />
            {courses.map(course => (
                <CourseComponent key={course.id} draft={draft} course={course} />
            ))}
            {!isReordering && courses.length < MAX_COURSE_COUNT && (
                <Button variant="secondary" icon="plus" label="Add a course" onPress={nameSheet.open} />
            )}
            {nameSheet.isOpen && <CourseNameSheet initialName="" onClose={nameSheet.close} onSubmit={addCourse} />}
        </Section>
    );
}
