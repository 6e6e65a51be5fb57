import type {ReactElement} from 'react';
import {formatChefArea, type Chef} from '../entities/chef';
import {ChefRating} from './ChefRating';
import {CoverThumbnail} from './CoverImage';
import {ListRow} from './ListRow';

export function ChefRow({chef, onPress}: {chef: Chef; onPress(): void}): ReactElement {
    return (
        <ListRow
            title={chef.name}
            subtitle={[chef.cuisines.join(', '), formatChefArea(chef)].filter(Boolean).join('\n')}
            leading={<CoverThumbnail cover={chef.cover} />}
            trailing={<ChefRating chef={chef} />}
            onPress={onPress}
        />
    );
}
