import type {ReactElement} from 'react';
import {useNavigation} from '../../hooks/useNavigation';
import {IdentityStep} from './IdentityStep';

export function RetakeIdScreen(): ReactElement {
    const navigation = useNavigation();

    function finishRetake(): void {
        navigation.showToast('Thanks. We’ll take another look.', 'positive');
        navigation.close();
    }
    return <IdentityStep position={null} onSubmitted={finishRetake} />;
}
