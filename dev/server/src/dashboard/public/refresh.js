const REFRESH_INTERVAL_MS = 500;

const connectionWarning = document.getElementById('connection-warning');
const htmlByPanelId = new Map(
  [...document.querySelectorAll('section')].map((panel) => [panel.id, panel.innerHTML]),
);

/** Replaces only the panels that changed, so that the others keep their text selection. */
async function refreshPanels() {
  const response = await fetch('/');
  if (!response.ok) throw new Error(`GET / returned status ${response.status}`);
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  for (const panel of page.querySelectorAll('section')) {
    if (htmlByPanelId.get(panel.id) === panel.innerHTML) continue;
    htmlByPanelId.set(panel.id, panel.innerHTML);
    document.getElementById(panel.id).replaceWith(panel);
  }
}

async function pollDashboard() {
  try {
    await refreshPanels();
    connectionWarning.hidden = true;
  } catch {
    connectionWarning.hidden = false;
  }
  setTimeout(pollDashboard, REFRESH_INTERVAL_MS);
}

pollDashboard();
