import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {CoverThumbnail} from '../../../components/CoverImage';
import {Field} from '../../../components/form/Field';
import {ListRow} from '../../../components/ListRow';
import {MenuPickerSheet} from '../../../components/MenuPickerSheet';
import type {Menu} from '../../../entities/menu';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {formatMenuSize} from '../../../utils/formatMenu';

interface MenuChoiceProps {
    menu: Menu | null;
    error: string | null;
    onChange(menu: Menu): void;
}

export function MenuChoice({menu, error, onChange}: MenuChoiceProps): ReactElement {
    const picker = useDisclosure();
    return (
        <Field label="Menu" error={error}>
            <Card style={styles.card}>
                {menu ? (
                    <ListRow
                        leading={<CoverThumbnail cover={menu.cover} size={52} />}
                        title={menu.title}
                        subtitle={formatMenuSize(menu)}
                        onPress={picker.open}
                    />
                ) : (
                    <ListRow
                        icon="silverware-fork-knife"
                        tone="positive"
                        title="Choose a menu"
                        subtitle="Reuse one you’ve published, or build a new one"
                        onPress={picker.open}
                    />
                )}
            </Card>
            <MenuPickerSheet
                isOpen={picker.isOpen}
                onClose={picker.close}
                selectedMenuId={menu?.id}
                onSelect={onChange}
            />
        </Field>
    );
}

const styles = StyleSheet.create({card: {paddingVertical: 2}});
