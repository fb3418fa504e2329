import { TextDecoder } from 'expo/src/winter/TextDecoder';

// Hermes has no TextDecoder. On a phone Expo installs this one, before any of our code runs.
globalThis.TextDecoder = TextDecoder;
