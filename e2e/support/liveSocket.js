const stateByPage = new WeakMap();

/** Proxies the page's /live sockets so that they can be cut. Call it before the app loads. */
export async function interceptLiveSockets(page) {
  if (stateByPage.has(page)) return;
  const state = { isBlocked: false, endpoints: [] };
  stateByPage.set(page, state);
  await page.routeWebSocket(/\/live$/, async (socket) => {
    if (state.isBlocked) await socket.close();
    else state.endpoints = [socket, socket.connectToServer()];
  });
}

export async function blockLiveSockets(page) {
  const state = stateByPage.get(page);
  state.isBlocked = true;
  await Promise.all(state.endpoints.splice(0).map((endpoint) => endpoint.close()));
}

export function unblockLiveSockets(page) {
  stateByPage.get(page).isBlocked = false;
}
