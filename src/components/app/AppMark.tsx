import { Image } from 'react-native';

import markImage from '../../../assets/mark.png';

export function AppMark({ size }: { size: number }) {
    return (
        <Image
            aria-hidden
            source={markImage}
            style={{ width: size, height: size }}
        />
    );
}
