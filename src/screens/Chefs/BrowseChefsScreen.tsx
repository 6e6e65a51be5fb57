import type {ReactElement} from 'react';
import {ChefPickerList} from '../../components/ChefPickerList';
import {Screen} from '../../components/Screen';
import {useNavigation} from '../../hooks/useNavigation';

export function BrowseChefsScreen(): ReactElement {
    const navigation = useNavigation();
    return (
        <Screen isScrollable={false}>
            <ChefPickerList layout="cards" onSelect={chef => navigation.open('Chefs/Kitchen', {chefId: chef.id})} />
        </Screen>
    );
}
