const isApiCall = ({ pathname }) =>
  pathname !== '/' && !/^\/(_expo|assets|favicon|health|wake)/.test(pathname);

/** The app in one browser page, handled as a user would: by what is on screen. */
export function phoneOn(page, server) {
  // Tabs that are not in front stay in the page, hidden from the accessibility tree.
  const inFront = page.locator(':not([aria-hidden="true"] *)');
  const role = (name, label) => page.getByRole(name, { name: label, exact: true });

  return {
    page,
    role,
    text: (text) => page.getByText(text).and(inFront).filter({ visible: true }),
    tap: (label) => role('button', label).click(),
    choose: (label) => role('radio', label).click(),
    openTab: (label) => role('tab', label).click(),
    field: (label) => page.getByLabel(label, { exact: true }).and(inFront).filter({ visible: true }),

    /** Launches the app, signed in as `user` if given, with the clock running from `at`. */
    async launch(user, { at } = {}) {
      if (at) await page.clock.install({ time: new Date(at) });
      if (user) {
        await page.goto(`${server.url}/health`);
        await page.evaluate(
          ({ token, ...login }) => {
            localStorage.setItem('tiensbon.token', token);
            localStorage.setItem('device/login', JSON.stringify(login));
          },
          { token: user.token, userId: user.userId, email: user.email },
        );
      }
      await page.goto(server.url);
    },

    /** Unlike going offline, this lets the page load again, as an installed app would. */
    cutApi: () => page.route(isApiCall, (route) => route.abort()),
    restoreApi: () => page.unroute(isApiCall),

    reminders: () => page.evaluate(() => globalThis.tiensBonDev.reminders.scheduled),
    steer: (standIn, settings) =>
      page.evaluate(
        ([name, values]) => void Object.assign(globalThis.tiensBonDev[name], values),
        [standIn, settings],
      ),
  };
}
