/** A server and a stand-in that share one clock. Both stop when the test ends. */
export async function withVendor(t, startServer, startVendor, settings) {
  const vendor = await startVendor(() => server.clock.now());
  t.after(vendor.stop);
  const server = await startServer({ settings: { ...vendor.settings, ...settings } });
  t.after(server.stop);
  return { server, vendor };
}
