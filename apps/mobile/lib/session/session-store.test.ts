import AsyncStorage from "@react-native-async-storage/async-storage";

import { createMemoryTokenStore } from "../../test/adapters";
import { buildErrorBody, fakeApi } from "../../test/fake-api";
import { buildAccount, SESSION_TOKEN } from "../../test/fixtures/core";
import { refreshAccount, restoreSession, signIn, signOut, useSessionStore } from "./session-store";

const ELITE_ACCOUNT = buildAccount({ plan: "elite" });

async function signInAsElite() {
  const tokenStore = createMemoryTokenStore();
  fakeApi.onGet("/account").reply(200, ELITE_ACCOUNT);
  await restoreSession(tokenStore);
  await signIn(SESSION_TOKEN);
  return tokenStore;
}

/** Clears the in-memory session and keeps the stored one, as closing the app does. */
async function clearSessionMemory() {
  const storedSession = await AsyncStorage.getItem("session");
  useSessionStore.setState(useSessionStore.getInitialState());
  await AsyncStorage.setItem("session", storedSession ?? "");
}

test("a cold start restores the user and plan without a request", async () => {
  const tokenStore = await signInAsElite();
  await clearSessionMemory();
  fakeApi.reset();

  await restoreSession(tokenStore);

  expect(useSessionStore.getState()).toMatchObject({
    token: SESSION_TOKEN,
    account: ELITE_ACCOUNT,
  });
  expect(fakeApi.history).toHaveLength(0);
});

test("the token is never written to AsyncStorage", async () => {
  await signInAsElite();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain(SESSION_TOKEN);
});

test("a damaged stored session starts signed out", async () => {
  await AsyncStorage.setItem("session", "{not json");

  await restoreSession(createMemoryTokenStore(SESSION_TOKEN));

  expect(useSessionStore.getState().token).toBeNull();
});

test("an unreadable token starts signed out", async () => {
  const tokenStore = await signInAsElite();

  await restoreSession({ ...tokenStore, getToken: () => Promise.reject(new Error("No key")) });

  expect(useSessionStore.getState().account).toBeNull();
});

test("sign-out removes the token and every key that is not the device's", async () => {
  const tokenStore = await signInAsElite();
  await AsyncStorage.multiSet([
    ["saved:1", "{}"],
    ["device:theme", "{}"],
  ]);

  await signOut();

  expect(await tokenStore.getToken()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual(["device:theme"]);
});

test("an account that arrives after sign-out is discarded", async () => {
  await signInAsElite();

  await Promise.all([refreshAccount(), signOut()]);

  expect(useSessionStore.getState().account).toBeNull();
});

test("a server error keeps the last known plan", async () => {
  await signInAsElite();
  fakeApi.onGet("/account").reply(500, buildErrorBody("internal_error"));

  await refreshAccount();

  expect(useSessionStore.getState().account).toEqual(ELITE_ACCOUNT);
});
