import type {TagProps} from '../../../components/Tag';
import type {Menu} from '../../../entities/menu';

export function getMenuStatusTag(menu: Menu): TagProps {
    return menu.published ? {label: 'Published', icon: 'check'} : {label: 'Draft', tone: 'warning'};
}
