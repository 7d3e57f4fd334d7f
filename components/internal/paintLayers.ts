import { Platform } from 'react-native';

/**
 * For the parts that screens are built from. react-native-web positions every view and text, which makes each a layer
 * that the browser must paint and hit-test apart. A part that holds or covers an absolute one takes `OWN_LAYER` back.
 */
export const SHARED_LAYER: object = Platform.OS === 'web' ? { position: 'static', zIndex: 'auto' } : {};

export const OWN_LAYER = { position: 'relative' } as const;
