export type ImageSource = 'camera' | 'library';

export interface PickedImage {
    uri: string;
    base64: string;
}

export type ImagePickerResult =
    {status: 'picked'; image: PickedImage} | {status: 'cancelled' | 'denied' | 'unavailable'};

export interface ImagePickerService {
    /** Asks for permission if needed, and scales the photo down to at most `maxEdge` pixels. */
    pickImage(request: {source: ImageSource; maxEdge: number}): Promise<ImagePickerResult>;
}
