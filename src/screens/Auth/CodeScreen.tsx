import {useState, type ReactElement} from 'react';
import type {SentCode} from '../../hooks/useCodeRequest';
import {useNavigation} from '../../hooks/useNavigation';
import {createSignInVerifier} from '../../services/signIn';
import {CodeForm} from './CodeForm';

export function CodeScreen(sentCode: SentCode): ReactElement {
    const {close} = useNavigation();
    const [verifyCode] = useState(createSignInVerifier);
    return <CodeForm sentCode={sentCode} verifyCode={verifyCode} onChangeIdentifier={close} />;
}
