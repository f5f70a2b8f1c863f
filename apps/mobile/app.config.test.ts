import createConfig from "./app.config";

function createConfigFor(apiUrl: string) {
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: apiUrl });
  return createConfig({
    config: {},
    projectRoot: ".",
    staticConfigPath: null,
    packageJsonPath: null,
  });
}

test("passes an HTTPS API URL to the app without its trailing slash", () => {
  expect(createConfigFor("https://api.example.com/").extra).toEqual({
    apiUrl: "https://api.example.com",
  });
});

test.each(["", "api.example.com", "http://api.example.com"])("refuses the API URL %p", (apiUrl) => {
  expect(() => createConfigFor(apiUrl)).toThrow("EXPO_PUBLIC_API_URL must be an HTTPS URL");
});
