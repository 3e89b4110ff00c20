const REFRESH_INTERVAL_MS = 2000;

const faultForm = document.querySelector('#faults');
const statusLine = document.querySelector('#status');

async function callControlRoute(method, path, body) {
  const response = await fetch(`/control/${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} /control/${path} returned status ${response.status}`);
  }
  return response.status === 204 ? undefined : response.json();
}

function createElement(tagName, ...children) {
  const element = document.createElement(tagName);
  element.append(...children);
  return element;
}

function renderPush({ token, title, body, path }) {
  return [
    createElement('strong', title),
    createElement('span', body),
    createElement('small', `${path} · token ${token.slice(0, 12)}…`),
  ];
}

function renderMail({ to, subject, text, links }) {
  return [
    createElement('strong', subject),
    createElement('small', `To ${to.join(', ')}`),
    createElement('span', text.trim()),
    ...links.map((href) =>
      Object.assign(createElement('a', `Open ${new URL(href).pathname}`), {
        href,
        target: '_blank',
      }),
    ),
  ];
}

async function refreshList(name, renderItem) {
  const items = await callControlRoute('GET', name);
  const list = document.getElementById(name);
  // Redrawing an unchanged list would clear the reader's text selection.
  if (items.length !== list.childElementCount) {
    list.replaceChildren(
      ...items.toReversed().map((item) => createElement('li', ...renderItem(item))),
    );
  }
}

async function refreshPage() {
  const modes = await callControlRoute('GET', 'faults');
  faultForm.elements.api.value = modes.api;
  faultForm.elements.sources.value = modes.sources;
  await refreshList('pushes', renderPush);
  await refreshList('mail', renderMail);
}

faultForm.addEventListener('change', ({ target: input }) =>
  callControlRoute('PUT', 'faults', { target: input.name, mode: input.value }),
);

for (const button of document.querySelectorAll('[data-scenario]')) {
  button.addEventListener('click', async () => {
    await callControlRoute('POST', `scenarios/${button.dataset.scenario}`);
    statusLine.textContent = `Published: ${button.textContent}`;
  });
}

document.querySelector('#restore').addEventListener('click', async () => {
  await callControlRoute('DELETE', 'records');
  statusLine.textContent = 'The sources serve the fixtures again.';
});

window.addEventListener('unhandledrejection', ({ reason }) => {
  statusLine.textContent = reason.message;
});

setInterval(refreshPage, REFRESH_INTERVAL_MS);
await refreshPage();
