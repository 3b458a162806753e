const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let pendingCanvasKit;

/** React Native's Jest environment plus the CanvasKit global that Skia's Jest setup draws with. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        pendingCanvasKit ??= initializeCanvasKit();
        this.global.CanvasKit = await pendingCanvasKit;
    }
};
