import { findOperator } from './api.js';
import { bindAccountForms, getResetToken } from './bindAccountForms.js';
import { bindUploadForm } from './bindUploadForm.js';
import { watchImports } from './watchImports.js';

let viewController = new AbortController();

/** Shows the elements of one view. The returned signal aborts when another view replaces it. */
function showView(name) {
  viewController.abort();
  viewController = new AbortController();
  for (const element of document.querySelectorAll('[data-view]')) {
    element.hidden = element.dataset.view !== name;
  }
  document.querySelector(`form[data-view="${name}"] input`)?.focus();
  return viewController.signal;
}

function showImports(operator) {
  document.getElementById('operator-email').textContent = operator.email;
  watchImports({ signal: showView('imports'), onSignedOut: () => showView('sign-in') });
}

async function showAccountView() {
  try {
    const operator = await findOperator();
    if (operator) showImports(operator);
    else showView('sign-in');
  } catch {
    showView('unavailable');
  }
}

async function showCurrentView() {
  if (getResetToken()) showView('reset');
  else if (location.hash === '#forgot') showView('forgot');
  else await showAccountView();
}

bindAccountForms({ onAccountChange: showCurrentView });
bindUploadForm();
window.addEventListener('hashchange', showCurrentView);
document.getElementById('retry-button').addEventListener('click', () => location.reload());
showCurrentView();
