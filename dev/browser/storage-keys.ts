// AsyncStorage shares `localStorage` in a browser. The "device:" prefix exempts these keys from
// the app's storage clean-up at sign-out.
export const TOKEN_KEY = "device:session-token";

/** Overrides the API URL. The end-to-end tests set it to their own server. */
export const API_URL_KEY = "device:api-url";

/** While this key is set, the fake store has no offer. */
export const FAKE_STORE_UNAVAILABLE_KEY = "device:fake-store-unavailable";
