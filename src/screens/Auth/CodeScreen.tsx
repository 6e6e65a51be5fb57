import type {ReactElement} from 'react';
import type {SentCode} from '../../hooks/useCodeRequest';
import {useNavigation} from '../../hooks/useNavigation';
import {signInWithCode} from '../../services/signIn';
import {CodeForm} from './CodeForm';

export function CodeScreen(sentCode: SentCode): ReactElement {
    const {close} = useNavigation();
    return <CodeForm sentCode={sentCode} verifyCode={signInWithCode} onChangeIdentifier={close} />;
}
