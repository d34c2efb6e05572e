// The sheet and the drag list look up their scroll view's native handle, which Jest does not have.
const MISSING_HANDLE_WARNING = /scrollable node handle|animatedRef is not initialized/;

const writeWarning = console.warn;
console.warn = (...args) => {
  if (!MISSING_HANDLE_WARNING.test(String(args[0]))) writeWarning(...args);
};
