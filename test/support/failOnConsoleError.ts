/** react-native-modal triggers this warning on first use. */
const EXPECTED_WARNING = 'InteractionManager has been deprecated';

const printWarning = console.warn;
let errorSpy;

console.warn = (...args) => {
  if (!String(args[0]).startsWith(EXPECTED_WARNING)) {
    printWarning(...args);
  }
};

beforeEach(() => {
  errorSpy = jest.spyOn(console, 'error');
});

afterEach(() => {
  const loggedErrors = [...errorSpy.mock.calls];
  errorSpy.mockRestore();
  if (loggedErrors.length > 0) {
    throw new Error(`console.error was called: ${loggedErrors[0].join(' ')}`);
  }
});
