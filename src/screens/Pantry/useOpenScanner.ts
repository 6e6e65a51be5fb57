import {getRemainingScanCount, type ChefPlan} from '../../entities/chefPlan';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';

/** Returns a function that opens the scanner, or the upgrade screen once the month's free scans are used. */
export function useOpenScanner(plan: ChefPlan | undefined): () => void {
    const navigation = useNavigation();
    const now = useNow();
    return () =>
        plan && getRemainingScanCount(plan, now) === 0
            ? navigation.open('Pantry/ChefPlan', {reason: 'scanLimit'})
            : navigation.open('Pantry/Scan');
}
