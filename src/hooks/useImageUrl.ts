import {createImageUrl, type ImageSize} from '../entities/image';
import {usePlatform} from './useClient';

export function useImageUrl(imageId: string | null | undefined, size: ImageSize): string | null {
    const {httpBaseUrl} = usePlatform().backend;
    return imageId ? createImageUrl(httpBaseUrl, imageId, size) : null;
}
