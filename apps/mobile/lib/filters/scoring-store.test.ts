import AsyncStorage from "@react-native-async-storage/async-storage";

import { getScoringStatId, restoreScoringPreference, setScoringStatId } from "./scoring-store";

test("the scoring choice is restored from storage", async () => {
  setScoringStatId("fpHalfPpr");
  const storedValue = await AsyncStorage.getItem("scoring");
  setScoringStatId("fpPpr");
  await AsyncStorage.setItem("scoring", String(storedValue));

  await restoreScoringPreference();

  expect(getScoringStatId()).toBe("fpHalfPpr");
});
