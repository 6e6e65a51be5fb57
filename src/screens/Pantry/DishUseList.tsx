import type {ReactElement} from 'react';
import {DividedList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {RowsSkeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import type {IngredientUses} from '../../hooks/useIngredientUses';

/** The dishes that use some ingredients, or why they are not known yet. */
export function DishUseList({uses, emptyMessage}: {uses: IngredientUses; emptyMessage: string}): ReactElement {
    const {dishes, errorMessage, load} = uses;
    if (!dishes) {
        return errorMessage ? (
            <Notice
                tone="warning"
                icon="alert-circle"
                message={errorMessage}
                action={{label: 'Try again', onPress: load}}
            />
        ) : (
            <RowsSkeleton rowCount={2} />
        );
    }
    if (dishes.length === 0) {
        return <Text color="onSurfaceVariant">{emptyMessage}</Text>;
    }
    return (
        <DividedList>
            {dishes.map(({dishName, menuTitle}) => (
                <ListRow
                    key={`${menuTitle}\n${dishName}`}
                    icon="silverware-fork-knife"
                    title={dishName}
                    subtitle={menuTitle}
                />
            ))}
        </DividedList>
    );
}
