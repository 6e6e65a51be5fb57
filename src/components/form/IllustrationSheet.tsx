import type {ReactElement} from 'react';
import {COVER_CLOTHS, COVER_DISHES, type Cover} from '../../entities/cover';
import {createStylesHook} from '../../styles/theme';
import {RADIUS} from '../../styles/tokens';
import {Button} from '../Button';
import {CoverImage} from '../CoverImage';
import {Section} from '../Section';
import {Sheet} from '../Sheet';
import {Row} from '../Stack';
import {Touchable} from '../Touchable';

interface IllustrationSheetProps {
    isOpen: boolean;
    onClose(): void;
    value: Cover;
    onChange(cover: Cover): void;
}

/** Picks the dish and the cloth of an illustrated cover. A pick replaces the cover's photo. */
export function IllustrationSheet({value, onChange, ...sheetProps}: IllustrationSheetProps): ReactElement {
    const styles = useStyles();

    function renderOption(label: string, changes: Partial<Cover>): ReactElement {
        const cover = {...value, imageId: null, ...changes};
        const isSelected = value.imageId === null && cover.dish === value.dish && cover.cloth === value.cloth;
        return (
            <Touchable
                key={label}
                role="radio"
                aria-label={label}
                aria-checked={isSelected}
                onPress={() => onChange(cover)}
                style={[styles.option, isSelected && styles.selected]}>
                <CoverImage cover={cover} style={styles.picture} />
            </Touchable>
        );
    }

    return (
        <Sheet {...sheetProps} title="Illustration" footer={<Button label="Done" onPress={sheetProps.onClose} />}>
            <Section variant="overline" title="Dish">
                <Row wrap role="radiogroup">
                    {COVER_DISHES.map(dish => renderOption(dish, {dish}))}
                </Row>
            </Section>
            <Section variant="overline" title="Tablecloth">
                <Row wrap role="radiogroup">
                    {COVER_CLOTHS.map(cloth => renderOption(`${cloth} cloth`, {cloth}))}
                </Row>
            </Section>
        </Sheet>
    );
}

const useStyles = createStylesHook(colors => ({
    option: {width: '25%', padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.card},
    selected: {borderColor: colors.primary},
    picture: {aspectRatio: 1.3, borderRadius: RADIUS.control},
}));
