const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Cancels a test file's timers when it ends. A late one, such as a toast's, would fail the file that runs next. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
    timers = new Set();

    async setup() {
        await super.setup();
        for (const name of ['setTimeout', 'setInterval']) {
            const startTimer = this.global[name];
            this.global[name] = (...args) => {
                const timer = startTimer(...args);
                this.timers.add(timer);
                return timer;
            };
        }
    }

    async teardown() {
        this.timers.forEach(timer => clearTimeout(timer));
        this.timers.clear();
        await super.teardown();
    }
};
