import {formatList} from '../../utils/formatText';

const MAX_NAME_COUNT = 6;

/** Lists the first few names: "Basil, Butter, ... and 194 more". */
export function formatTruncatedNames(names: string[]): string {
    const hiddenCount = names.length - MAX_NAME_COUNT;
    return formatList(hiddenCount > 1 ? [...names.slice(0, MAX_NAME_COUNT), `${hiddenCount} more`] : names);
}
