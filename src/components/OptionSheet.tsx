import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {waitForSheetDismissal} from '../navigation/sheetRegistry';
import {DividedList} from './Card';
import type {Option} from './Chip';
import {Icon, type IconName} from './Icon';
import {ListRow} from './ListRow';
import {Sheet, type SheetProps} from './Sheet';
import {Column} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

type BaseProps = Pick<SheetProps, 'title' | 'isOpen' | 'onClose'>;

interface OptionSheetProps<Value> extends BaseProps {
    options: readonly Option<Value>[];
    value: Value | null;
    onChange(value: Value): void;
}

/** Picks one value and closes. */
export function OptionSheet<Value>({options, value, onChange, ...sheetProps}: OptionSheetProps<Value>): ReactElement {
    function selectValue(selected: Value): void {
        sheetProps.onClose();
        onChange(selected);
    }
    return (
        <Sheet {...sheetProps}>
            <DividedList>
                {options.map(option => {
                    const isSelected = option.value === value;
                    return (
                        <Touchable
                            key={option.label}
                            role="radio"
                            aria-checked={isSelected}
                            onPress={() => selectValue(option.value)}
                            style={styles.option}>
                            <Column fill>
                                <Text variant={isSelected ? 'label' : 'body'}>{option.label}</Text>
                            </Column>
                            {isSelected && <Icon name="check" color="primary" />}
                        </Touchable>
                    );
                })}
            </DividedList>
        </Sheet>
    );
}

export interface SheetAction {
    label: string;
    description?: string;
    icon: IconName;
    isDestructive?: boolean;
    onPress(): unknown;
}

/** A menu of actions. It closes before the chosen action runs; falsy entries are skipped. */
export function ActionSheet({
    actions,
    ...sheetProps
}: BaseProps & {actions: (SheetAction | false | null)[]}): ReactElement {
    async function runAction(action: SheetAction): Promise<void> {
        sheetProps.onClose();
        await waitForSheetDismissal();
        action.onPress();
    }
    return (
        <Sheet {...sheetProps}>
            <Column>
                {actions.map(
                    action =>
                        action && (
                            <ListRow
                                key={action.label}
                                isCompact
                                title={action.label}
                                subtitle={action.description}
                                icon={action.icon}
                                tone={action.isDestructive ? 'error' : 'neutral'}
                                onPress={() => runAction(action)}
                            />
                        ),
                )}
            </Column>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    option: {minHeight: 52, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 12},
});
