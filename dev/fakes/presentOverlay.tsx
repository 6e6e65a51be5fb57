import type {ComponentType} from 'react';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {ThemeProvider} from '../../src/components/ScreenProviders';
import type {Navigator} from '../../src/platform/Navigator';

export interface OverlayProps<Request, Result> {
    request: Request;
    onFinish(result: Result): void;
}

/** Registers `Content` as an overlay. The returned function shows it and resolves with what it passes to `onFinish`. */
export function createOverlayPresenter<Request, Result>(
    navigator: Navigator,
    name: string,
    Content: ComponentType<OverlayProps<Request, Result>>,
): (request: Request) => Promise<Result> {
    navigator.registerScreen(name, () => ({screenId, params}) => {
        const {request, onFinish} = params as OverlayProps<Request, Result>;
        return (
            <ThemeProvider>
                <KeyboardProvider preload={false}>
                    <Content
                        request={request}
                        onFinish={result => void navigator.close(screenId).then(() => onFinish(result))}
                    />
                </KeyboardProvider>
            </ThemeProvider>
        );
    });
    return request => new Promise(onFinish => navigator.showOverlay(name, {request, onFinish}));
}
