/** For a test that makes the server log an error on purpose. */
export function silenceErrorLog() {
    jest.spyOn(require('firebase-functions/logger'), 'error').mockImplementation();
}
