import { Platform } from 'react-native';

/** The keyboard for a number that may be negative: the decimal pad has no minus sign. */
export const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
