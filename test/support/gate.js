/** Holds back every call of a service's method until the returned function is called. */
export function holdBack(service, method) {
  let open;
  const gate = new Promise((resolve) => (open = resolve));
  const call = service[method];
  service[method] = (...input) => gate.then(() => call(...input));
  return open;
}
