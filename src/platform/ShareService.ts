import type {View} from 'react-native';

export interface ShareRequest {
    /** `any` opens the system share sheet. */
    channel: 'messages' | 'mail' | 'any';
    title: string;
    message: string;
    /** A result of `captureView`. */
    imageUri?: string;
}

export interface ShareService {
    share(request: ShareRequest): Promise<void>;
    copyText(text: string): void;
    /** Renders a mounted view to an image and returns its URI. */
    captureView(view: View): Promise<string>;
}
