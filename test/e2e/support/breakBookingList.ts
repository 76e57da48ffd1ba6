/** Makes the Bookings tab throw while rendering: an unknown time zone passes the response schema, but cannot be formatted. */
export const breakBookingList = (page) => page.route((url) => url.pathname === '/bookings', async (route) => {
  const body = await (await route.fetch()).text();
  await route.fulfill({contentType: 'application/json', body: body.replaceAll('America/Chicago', 'Unknown/Zone')});
});
